import { countOf } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { Dialog, Row } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import { signOut, useAction, useActiveOrders, useUnsentCount } from '@/src/store';

function whatSigningOutMeans(unsent: number, active: number): string {
  if (unsent > 0) {
    return `You have ${countOf(unsent, 'update')} not sent yet. Unsent work stays on this phone, and does not count until you sign in here again.`;
  }
  if (active > 0) {
    return `You still have ${countOf(active, 'order')} to deliver. Customers and support will no longer see where you are.`;
  }
  return 'You go offline, and need your password and a new code to sign in again.';
}

export function SignOutRow(): ReactElement {
  const [asking, setAsking] = useState(false);
  const leave = useAction(signOut);
  const showFailure = useFailureToast();
  const unsent = useUnsentCount();
  const active = useActiveOrders().length;
  const midWork = unsent + active > 0;
  return (
    <>
      <Row icon="log-out-outline" title="Sign out" onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title={unsent > 0 ? 'Sign out with work unsent?' : 'Sign out?'}
        message={whatSigningOutMeans(unsent, active)}
        confirmLabel={midWork ? 'Sign out anyway' : 'Yes, sign out'}
        cancelLabel="Stay signed in"
        destructive={midWork}
        busy={leave.pending}
        onConfirm={() => leave.run().catch(showFailure)}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
