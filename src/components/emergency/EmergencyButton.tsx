import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { classes } from '@/src/utils/classes';

import { useEmergency } from './EmergencyProvider';

// Narrower than this, the header's title needs the icon's room.
const ICON_FROM_WIDTH = 360;

export interface EmergencyButtonProps {
  /** Solid and larger, to stand on a map. */
  floating?: boolean;
}

export function EmergencyButton({ floating = false }: EmergencyButtonProps): ReactElement {
  const raise = useEmergency();
  const { width } = useWindowDimensions();
  const color = floating ? 'onAccent' : 'danger';
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the dialler and alerts support"
      onPress={raise}
      className="min-h-target justify-center active:opacity-70"
    >
      <View
        className={classes(
          'flex-row items-center gap-1.5 rounded-full',
          floating ? 'min-h-target bg-danger px-4' : 'min-h-9 bg-danger-soft px-3',
        )}
      >
        {(floating || width >= ICON_FROM_WIDTH) && (
          <Icon name="warning" size={floating ? 22 : 16} color={color} />
        )}
        <Text variant={floating ? 'strong' : 'label'} color={color} maxFontSizeMultiplier={1.3}>
          Emergency
        </Text>
      </View>
    </Pressable>
  );
}
