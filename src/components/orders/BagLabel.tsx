import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui';
import type { TypeStyle } from '@/src/design-system';

/** The largest type in which the label takes a line or two of a small phone. */
function typeFor(code: string): TypeStyle {
  if (code.length <= 8) return 'giant';
  return code.length <= 20 ? 'display' : 'title';
}

interface BagLabelProps {
  code: string;
  customerFirstName: string;
}

/** Large enough to be read across a counter. */
export function BagLabel({ code, customerFirstName }: BagLabelProps): ReactElement {
  return (
    <View accessible className="gap-1 rounded-card bg-accent px-4 py-5">
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.4} className="text-center">
        Bag label
      </Text>
      <Text
        variant={typeFor(code)}
        color="onAccent"
        tabular
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {code}
      </Text>
      <Text color="onAccent" maxFontSizeMultiplier={1.4} className="text-center">
        for {customerFirstName}
      </Text>
    </View>
  );
}
