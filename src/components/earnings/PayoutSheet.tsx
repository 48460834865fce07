import { zodResolver } from '@hookform/resolvers/zod';
import {
  countOf,
  currencySign,
  formatMoney,
  MAX_TYPED_AMOUNT_LENGTH,
  MIN_PAYOUT,
  MIN_PAYOUT_FEE,
  type Payout,
  PAYOUT_FEE_PERCENT,
  type PayoutAllowance,
  payoutFee,
  payoutFormSchema,
  plainAmount,
  readTypedAmount,
} from '@pannier/domain';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Banner, Button, Chip, FormField, Sheet, Text } from '@/src/components/ui';
import { useConnection } from '@/src/store';

import { Receipt } from './Receipt';
import { usePayoutRequest } from './usePayoutRequest';

const UNCONFIRMED = 'It will not be paid twice.';
const UNANSWERED =
  'If your last request went through, you will see that payout and no second one is made.';

interface PayoutSheetProps {
  visible: boolean;
  allowance: PayoutAllowance;
  onClose: () => void;
  onRequested: (payout: Payout) => void;
}

export function PayoutSheet({
  visible,
  allowance,
  onClose,
  onRequested,
}: PayoutSheetProps): ReactElement {
  const { currency, availableBalance, payoutsLeftToday } = allowance;
  const { reachable } = useConnection();
  const { control, handleSubmit, setValue, trigger, clearErrors, reset } = useForm({
    resolver: zodResolver(payoutFormSchema(allowance)),
    defaultValues: { amount: '' },
  });
  const { send, sending, failure, unconfirmed, unanswered } = usePayoutRequest(
    visible,
    onRequested,
  );

  const text = useWatch({ control, name: 'amount' });
  const { amount = 0, readings } = readTypedAmount(text, currency);
  // "1" on the way to "15" is no mistake yet, but too much or an unclear amount is said at once.
  const needsWord = readings !== undefined || amount > availableBalance;
  const locked = sending || unconfirmed !== undefined;
  useEffect(() => {
    if (needsWord && !locked) void trigger();
    else clearErrors();
  }, [text, needsWord, locked, trigger, clearErrors]);

  const money = (minorUnits: number): string => formatMoney(minorUnits, currency);
  const isPayable = amount >= MIN_PAYOUT && (locked || amount <= availableBalance);
  const [fee, received] = isPayable
    ? [payoutFee(amount), amount - payoutFee(amount)].map(money)
    : [];
  const fill = (minorUnits: number): void => setValue('amount', plainAmount(minorUnits, currency));
  const pay = async (minorUnits: number): Promise<void> => {
    if (await send(minorUnits)) reset();
  };
  // A retry skips the form's checks, since the first try may already have emptied the balance.
  const submit = unconfirmed ? () => pay(unconfirmed) : handleSubmit((form) => pay(form.amount));

  return (
    <Sheet
      visible={visible}
      title="Instant payout"
      onClose={onClose}
      footer={
        <Button
          label={unconfirmed ? 'Try again' : `Pay out ${received ?? ''}`.trim()}
          busy={sending}
          onPress={() => submit()}
        />
      }
    >
      {unanswered && !failure && (
        <Banner tone="warning" title="Payout not confirmed" message={UNANSWERED} />
      )}
      {failure ? (
        <Banner
          tone={unconfirmed ? 'warning' : 'danger'}
          title={unconfirmed ? 'Payout not confirmed' : 'Payout not made'}
          message={unconfirmed ? `${failure.message} ${UNCONFIRMED}` : failure.message}
        />
      ) : (
        !reachable && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message="A payout needs a connection."
          />
        )
      )}
      <FormField
        control={control}
        name="amount"
        label="Amount"
        prefix={currencySign(currency)}
        placeholder={plainAmount(0, currency)}
        hint={`From ${money(MIN_PAYOUT)} up to your ${money(availableBalance)}`}
        inputMode="decimal"
        maxLength={MAX_TYPED_AMOUNT_LENGTH}
        readOnly={locked}
        large
        action={{ label: 'All', disabled: locked, onPress: () => fill(availableBalance) }}
      />
      {readings && (
        <View className="flex-row flex-wrap gap-2">
          {readings.map((reading) => (
            <Chip key={reading} label={money(reading)} onPress={() => fill(reading)} />
          ))}
        </View>
      )}
      <Receipt lines={[['Fee', fee ?? '–']]} total={['You receive', received ?? '–']} />
      <Text variant="detail" color="muted">
        The fee is {PAYOUT_FEE_PERCENT}%, and at least {money(MIN_PAYOUT_FEE)}. You have{' '}
        {countOf(payoutsLeftToday, 'payout')} left today.
      </Text>
    </Sheet>
  );
}
