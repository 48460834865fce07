import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui';

interface StarsProps {
  stars: number;
  size?: number;
}

export function Stars({ stars, size = 15 }: StarsProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${stars} of 5 stars`} className="flex-row gap-0.5">
      {[1, 2, 3, 4, 5].map((star) => (
        <Icon
          key={star}
          name={star <= stars ? 'star' : 'star-outline'}
          size={size}
          color={star <= stars ? 'star' : 'edge'}
        />
      ))}
    </View>
  );
}
