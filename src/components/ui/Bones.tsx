import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Pulse } from './Pulse';

export interface BonesProps {
  cards?: number;
  /** A tall block above the cards, where a summary or map will stand. */
  lead?: boolean;
}

/** The outline of content that is still loading. */
export function Bones({ cards = 3, lead }: BonesProps): ReactElement {
  return (
    <Pulse>
      <View className="gap-3">
        {lead && <View className="h-40 rounded-card bg-fill" />}
        {Array.from({ length: cards }, (_, index) => (
          <Card key={index} className="flex-row items-center">
            <View className="h-tile w-tile rounded-card bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/4 rounded bg-line" />
              <View className="h-3 w-1/2 rounded bg-line" />
            </View>
            <View className="h-5 w-12 rounded bg-fill" />
          </Card>
        ))}
      </View>
    </Pulse>
  );
}
