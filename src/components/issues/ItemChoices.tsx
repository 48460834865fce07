import type { OrderItem } from '@pannier/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ItemLine } from '@/src/components/orders/ItemLine';
import { Icon } from '@/src/components/ui';

interface ItemChoicesProps {
  items: OrderItem[];
  /** Places in `items`. */
  ticked: number[];
  onChange: (ticked: number[]) => void;
}

export function ItemChoices({ items, ticked, onChange }: ItemChoicesProps): ReactElement {
  return (
    <View>
      {items.map((item, place) => {
        const isTicked = ticked.includes(place);
        return (
          <Pressable
            key={place}
            role="checkbox"
            aria-checked={isTicked}
            onPress={() =>
              onChange(isTicked ? ticked.filter((other) => other !== place) : [...ticked, place])
            }
            className="min-h-target flex-row items-center gap-3 py-1 active:opacity-60"
          >
            <Icon
              name={isTicked ? 'checkbox' : 'square-outline'}
              size={26}
              color={isTicked ? 'accent' : 'edge'}
            />
            <ItemLine item={item} />
          </Pressable>
        );
      })}
    </View>
  );
}
