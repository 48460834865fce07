import { useMutation } from '@tanstack/react-query';
import { trashOutline } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { Banner, Button, Dialog, request } from '../../shared';
import { TRACKING_PATH } from '../link';

export interface DeleteDetailsProps {
  onErased: () => void;
}

export function DeleteDetails({ onErased }: DeleteDetailsProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const erase = useMutation({
    // A link is erased once, so one key serves every try, and a lost reply is given again.
    mutationFn: () =>
      request(`${TRACKING_PATH}/erasure`, { method: 'POST', idempotencyKey: 'erasure' }),
    onSuccess: onErased,
  });

  function keep(): void {
    setAsking(false);
    erase.reset();
  }

  return (
    <>
      <Button variant="plain" icon={trashOutline} onClick={() => setAsking(true)}>
        Delete my details
      </Button>
      {asking && (
        <Dialog title="Delete your details?" onClose={keep}>
          <p>
            Pannier will delete your name, address, phone number, notes, delivery photo and
            feedback. This link will stop working, and you cannot undo it.
          </p>
          {erase.error && <Banner tone="danger">{erase.error.message}</Banner>}
          <Button variant="secondary" onClick={keep}>
            Keep my details
          </Button>
          <Button variant="danger" busy={erase.isPending} onClick={() => erase.mutate()}>
            Delete
          </Button>
        </Dialog>
      )}
    </>
  );
}
