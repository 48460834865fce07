import { countOf } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Button, Row, RowGroup, Sheet, Text } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';
import {
  catchUp,
  selectWaitingEntries,
  selectWaitingPingCount,
  useAction,
  useAppSelector,
  useConnection,
} from '@/src/store';

function explain(hasWork: boolean, reachable: boolean): string {
  if (reachable) {
    return hasWork
      ? 'These are saved on your phone, and on their way.'
      : 'Everything has been sent.';
  }
  return hasWork
    ? 'There is no connection. These are saved on your phone, and go out by themselves when it is back.'
    : 'You can carry on with your orders: each step is saved on your phone. New offers need a connection.';
}

export interface WaitingSheetProps {
  onClose: () => void;
}

export function WaitingSheet({ onClose }: WaitingSheetProps): ReactElement {
  const entries = useAppSelector(selectWaitingEntries);
  const { reachable } = useConnection();
  const pingCount = useAppSelector((state) => (reachable ? 0 : selectWaitingPingCount(state)));
  const { dayAndClock } = useTimes();
  const retry = useAction(catchUp);
  const hasWork = entries.length > 0;
  const isAllSent = reachable && !hasWork;

  return (
    <Sheet
      visible
      title={hasWork ? 'Waiting to send' : isAllSent ? 'Up to date' : 'No connection'}
      onClose={onClose}
      footer={
        isAllSent ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <Button label="Try now" icon="refresh" busy={retry.pending} onPress={() => retry.run()} />
        )
      }
    >
      <Text color="muted">{explain(hasWork, reachable)}</Text>
      {(hasWork || pingCount > 0) && (
        <RowGroup>
          {entries.map(({ id, label, subject, queuedAtMs, refusedAs }) => (
            <Row
              key={id}
              icon={refusedAs ? 'help-buoy-outline' : 'time-outline'}
              title={refusedAs ? `For support: ${label}` : (label ?? '')}
              detail={[dayAndClock(queuedAtMs), subject].filter(Boolean).join(' · ')}
            />
          ))}
          {pingCount > 0 && (
            <Row icon="locate-outline" title="Your route" detail={countOf(pingCount, 'position')} />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
