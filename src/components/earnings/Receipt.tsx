import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider, Text } from '@/src/components/ui';

const LINE = 'flex-row flex-wrap items-baseline justify-between gap-x-3';

export type ReceiptLine = [label: string, value: string];

export interface ReceiptProps {
  lines: ReceiptLine[];
  total?: ReceiptLine;
}

export function Receipt({ lines, total }: ReceiptProps): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-fill p-4">
      {lines.map(([label, value]) => (
        <View key={label} accessible className={LINE}>
          <Text color="muted">{label}</Text>
          <Text tabular className="shrink">
            {value}
          </Text>
        </View>
      ))}
      {total && (
        <>
          <Divider />
          <View accessible className={LINE}>
            <Text variant="strong">{total[0]}</Text>
            <Text variant="heading" tabular>
              {total[1]}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
