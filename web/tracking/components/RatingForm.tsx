import { MAX_FEEDBACK_LENGTH, type Tracking } from '@pannier/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, request } from '../../shared';
import { TRACKING_PATH } from '../link';
import { trackingQuery } from '../useTracking';
import { riderName } from '../wording';
import styles from './Rating.module.css';
import { StarPicker } from './StarPicker';

export interface RatingFormProps {
  tracking: Tracking;
}

export function RatingForm({ tracking }: RatingFormProps): ReactElement {
  const client = useQueryClient();
  const [stars, setStars] = useState(0);
  const [feedback, setFeedback] = useState('');
  const rate = useMutation({
    mutationFn: (body: Tracking['rating']) => request(`${TRACKING_PATH}/rating`, { body }),
    onSuccess: (_done, rating) =>
      client.setQueryData(trackingQuery.queryKey, (order) => order && { ...order, rating }),
    // After a failure too: the reply may have been lost, or another tab may have rated first.
    onSettled: () => void client.invalidateQueries(),
  });

  return (
    <form
      className={styles.form}
      onSubmit={(event) => {
        event.preventDefault();
        rate.mutate({ stars, feedback });
      }}
    >
      <StarPicker stars={stars} onChange={setStars} />
      <label className={styles.field}>
        Feedback for {riderName(tracking)} (optional)
        <textarea
          rows={3}
          maxLength={MAX_FEEDBACK_LENGTH}
          value={feedback}
          onChange={(event) => setFeedback(event.target.value)}
        />
      </label>
      {rate.error && (
        <Banner tone="danger" title="Your rating was not sent">
          {rate.error.message}
        </Banner>
      )}
      <Button type="submit" disabled={stars === 0} busy={rate.isPending}>
        Send rating
      </Button>
    </form>
  );
}
