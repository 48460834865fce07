import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui';

/** The longest label that fits one line of a small phone at the largest size. */
const SHORT_LABEL = 9;

interface BagLabelProps {
  code: string;
  customerFirstName: string;
}

/** Large enough to be read across a counter. */
export function BagLabel({ code, customerFirstName }: BagLabelProps): ReactElement {
  return (
    <View accessible className="gap-1 rounded-card bg-accent px-4 py-5">
      <Text variant="label" color="onAccent" className="text-center">
        Bag label
      </Text>
      <Text
        variant={code.length > SHORT_LABEL ? 'display' : 'giant'}
        color="onAccent"
        tabular
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {code}
      </Text>
      <Text color="onAccent" className="text-center">
        for {customerFirstName}
      </Text>
    </View>
  );
}
