import type { Order } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button, FieldError, IconButton, Sheet, useToast } from '@/src/components/ui';
import { describeError, useAppDispatch } from '@/src/store';
import { reportIssue } from '@/src/store/api/supportApi';

import { CustomerWait } from './CustomerWait';
import { FailDialog } from './FailDialog';
import { ReasonFields } from './ReasonFields';
import { TopicList } from './TopicList';
import { type Topic, TOPICS } from './topics';
import { noteOf, useIssueForm } from './useIssueForm';
import { useWaitEndsAt } from './useWaitEndsAt';

interface IssueSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so a stray swipe loses nothing that was typed. */
export function IssueSheet({ order, visible, onClose }: IssueSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { control, formState, handleSubmit, getValues, reset, setError } = useIssueForm();
  const topic = useWatch({ control, name: 'topic' });
  const [reasonToConfirm, setReasonToConfirm] = useState<string>();
  const isWaiting = useWaitEndsAt(order) !== undefined;
  const showsWait = isWaiting && topic === 'customer_unreachable';
  const formTopic = showsWait ? null : topic;

  const choose = (next: Topic | null, details = getValues('details')): void =>
    reset({ topic: next, reason: '', details });

  const close = (): void => {
    if (showsWait) choose(null);
    onClose();
  };

  const submit = handleSubmit(async (fields) => {
    if (!topic) return;
    if (topic === 'cannot_continue') return setReasonToConfirm(noteOf(fields));
    try {
      await dispatch(reportIssue(order.id, { kind: topic, note: noteOf(fields) }));
      // The sheet stays open on a wait, to show its countdown.
      if (topic === 'customer_unreachable') return choose(topic, '');
      onClose();
      choose(null, '');
      toast('Support has your report.');
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  const footer = formTopic && (
    <>
      <FieldError message={formState.errors.root?.message} />
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="chevron-back"
          label="Other issues"
          variant="secondary"
          large
          onPress={() => choose(null)}
        />
        <Button
          label={TOPICS[formTopic].action}
          variant={formTopic === 'cannot_continue' ? 'danger' : 'primary'}
          busy={formState.isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={topic ? TOPICS[topic].title : 'Report issue'}
      onClose={close}
      footer={
        showsWait ? (
          <Button label="Back to the order" variant="secondary" onPress={close} />
        ) : (
          footer
        )
      }
    >
      {!topic && <TopicList order={order} onChoose={choose} />}
      {formTopic && <ReasonFields topic={formTopic} control={control} />}
      {showsWait && <CustomerWait order={order} />}
      {reasonToConfirm !== undefined && (
        <FailDialog
          orderId={order.id}
          reason={reasonToConfirm}
          onCancel={() => setReasonToConfirm(undefined)}
        />
      )}
    </Sheet>
  );
}
