import type { Challenge } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { Banner, Brand, Card } from '../../shared';
import { CodeForm } from './CodeForm';
import { PasswordForm } from './PasswordForm';
import styles from './SignIn.module.css';

interface SignInProps {
  revoked: boolean | undefined;
}

export function SignIn({ revoked }: SignInProps): ReactElement {
  const [challenge, setChallenge] = useState<Challenge>();
  return (
    <main className={styles.page}>
      <Brand />
      {revoked && (
        <Banner tone="warning" title="You have been signed out">
          Emergencies do not sound here until you sign in again.
        </Banner>
      )}
      <Card className={styles.card}>
        {challenge ? (
          <CodeForm challenge={challenge} onChallenge={setChallenge} />
        ) : (
          <PasswordForm onChallenge={setChallenge} />
        )}
      </Card>
    </main>
  );
}
