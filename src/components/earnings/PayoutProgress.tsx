import { formatMoney, type Payout, SECOND_MS } from '@pannier/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner, IconTile, Text, usePalette } from '@/src/components/ui';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { useClockReading } from '@/src/hooks/useClockReading';
import { useTimes } from '@/src/hooks/useTimes';

import { Receipt, type ReceiptLine } from './Receipt';

const USUAL_WAIT_MS = 20 * SECOND_MS;

function wordsFor(payout: Payout, slow: boolean): [title: string, message: string] {
  const received = formatMoney(payout.amount - payout.fee, payout.currency);
  if (payout.status === 'paid') return [`${received} paid`, 'It was sent to your account.'];
  if (payout.status === 'failed') {
    return ['Payout failed', payout.failureReason ?? 'The transfer did not go through.'];
  }
  return [
    `Sending ${received}`,
    slow
      ? 'This is taking longer than usual. Your money is safe: we keep asking, and support steps in after an hour.'
      : 'This usually takes a few seconds. You can close this.',
  ];
}

interface PayoutProgressProps {
  payout: Payout;
}

export function PayoutProgress({ payout }: PayoutProgressProps): ReactElement {
  const { status, amount, fee, currency, requestedAt, providerRef } = payout;
  const palette = usePalette();
  const { dayAndClock } = useTimes();
  const slow = useClockReading((nowMs) => nowMs - Date.parse(requestedAt) > USUAL_WAIT_MS);
  const [title, message] = wordsFor(payout, slow);
  useAnnouncement(title);

  const lines: ReceiptLine[] = [
    ['Requested', dayAndClock(requestedAt)],
    ['Amount', formatMoney(amount, currency)],
    ['Fee', status === 'failed' ? 'None' : formatMoney(fee, currency)],
  ];
  if (providerRef) lines.push(['Reference', providerRef]);

  return (
    <>
      <View className="items-center gap-1">
        <View className="mb-2">
          {status === 'paid' && <IconTile icon="checkmark" tone="success" solid large />}
          {status === 'failed' && <IconTile icon="alert" tone="danger" large />}
          {payout.settledAt === null && (
            <View className="h-16 w-16 items-center justify-center rounded-sheet bg-accent-soft">
              <ActivityIndicator aria-hidden size="large" color={palette.accent} />
            </View>
          )}
        </View>
        <Text role="heading" variant="title" tabular className="text-center">
          {title}
        </Text>
        <Text color="muted" className="max-w-full text-center">
          {message}
        </Text>
      </View>
      {status === 'failed' && (
        <Banner
          tone="success"
          icon="wallet-outline"
          title={`${formatMoney(amount, currency)} is back in your balance`}
        />
      )}
      <Receipt lines={lines} />
    </>
  );
}
