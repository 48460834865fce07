import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { storedSession } from './data/session';
import { useStored } from './data/stored';
import { Desk } from './desk/Desk';
import { SignIn } from './signIn/SignIn';

export function Console(): ReactElement {
  const client = useQueryClient();
  const { agent, revoked } = useStored(storedSession);

  useEffect(() => {
    if (!agent) client.removeQueries({ type: 'inactive' });
  }, [agent, client]);

  return agent ? <Desk key={agent.token} agent={agent} /> : <SignIn revoked={revoked} />;
}
