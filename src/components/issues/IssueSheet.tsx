import type { Order } from '@pannier/domain';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button, FieldError, IconButton, Sheet, useToast } from '@/src/components/ui';
import { describeError, useAppDispatch } from '@/src/store';
import { reportIssue } from '@/src/store/api/supportApi';

import { FailDialog } from './FailDialog';
import { ReasonFields } from './ReasonFields';
import { TopicList } from './TopicList';
import { type Topic, TOPICS } from './topics';
import { noteOf, useIssueForm } from './useIssueForm';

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

  const choose = (next: Topic | null, details = getValues('details')): void =>
    reset({ topic: next, reason: '', details });

  const submit = handleSubmit(async (fields) => {
    if (!topic) return;
    if (topic === 'cannot_continue') return setReasonToConfirm(noteOf(fields));
    try {
      await dispatch(reportIssue(order.id, { kind: topic, note: noteOf(fields) }));
      onClose();
      choose(null, '');
      toast('Support has your report.');
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  const keepOrder = (): void => {
    setReasonToConfirm(undefined);
    choose(null);
    onClose();
  };

  const footer = topic && (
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
          label={TOPICS[topic].action}
          variant={topic === 'cannot_continue' ? 'danger' : 'primary'}
          busy={formState.isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet
        visible={visible && reasonToConfirm === undefined}
        title={topic ? TOPICS[topic].title : 'Report issue'}
        onClose={onClose}
        footer={footer}
      >
        {topic ? (
          <ReasonFields topic={topic} control={control} />
        ) : (
          <TopicList order={order} onChoose={choose} />
        )}
      </Sheet>
      {reasonToConfirm !== undefined && (
        <FailDialog orderId={order.id} reason={reasonToConfirm} onCancel={keepOrder} />
      )}
    </>
  );
}
