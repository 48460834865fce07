import { zodResolver } from '@hookform/resolvers/zod';
import {
  CATEGORY_LABELS,
  idSchema,
  MAX_MESSAGE_LENGTH,
  newTicketSchema,
  ticketCategorySchema,
} from '@pannier/domain';
import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Screen } from '@/src/components/layout';
import { Button, Chip, FieldError, FormField, Text } from '@/src/components/ui';
import { describeError, useAppDispatch, useKept } from '@/src/store';
import { askSupport } from '@/src/store/api/supportApi';
import { keptDraft } from '@/src/store/support';

import { OrderChoice } from './OrderChoice';

const DRAFT_ID = 'new';

// An emergency has its own button, which also dials.
const offeredCategorySchema = ticketCategorySchema.exclude(['emergency']);

export interface NewTicketScreenProps {
  /** These two come from a link, and may be anything. */
  category?: string;
  orderId?: string;
}

export function NewTicketScreen(linked: NewTicketScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const [draft = '', keepDraft] = useKept(keptDraft, DRAFT_ID);
  const { control, formState, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(newTicketSchema),
    defaultValues: {
      category: offeredCategorySchema.safeParse(linked.category).data,
      orderId: idSchema.safeParse(linked.orderId).data,
      text: draft,
    },
  });
  const { value: category, onChange: setCategory } = useController({
    control,
    name: 'category',
  }).field;
  const { value: orderId, onChange: setOrderId } = useController({
    control,
    name: 'orderId',
  }).field;

  useEffect(
    () =>
      subscribe({
        name: 'text',
        formState: { values: true },
        callback: ({ values }) => keepDraft(values.text),
      }),
    [subscribe, keepDraft],
  );

  const submit = handleSubmit(async (asked) => {
    try {
      const ticket = await dispatch(askSupport(asked));
      void dispatch(keptDraft.forget(DRAFT_ID));
      router.replace(`/support/${ticket.id}`);
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <Screen
      title="New ticket"
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button label="Send to support" busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <View className="gap-2">
        <Text variant="label">What is it about?</Text>
        <View role="radiogroup" aria-label="Category" className="flex-row flex-wrap gap-2">
          {offeredCategorySchema.options.map((option) => (
            <Chip
              key={option}
              label={CATEGORY_LABELS[option]}
              selected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </View>
        <FieldError message={formState.errors.category?.message} />
      </View>
      <OrderChoice orderId={orderId ?? null} onChange={setOrderId} />
      <FormField
        control={control}
        name="text"
        label="What happened?"
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
      />
    </Screen>
  );
}
