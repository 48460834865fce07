import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';
import { ignoreFailure, useAppDispatch, useRider } from '@/src/store';
import { raiseAlert } from '@/src/store/support';
import { classes } from '@/src/utils/classes';

import { EmergencySheet } from './EmergencySheet';
import { firstNumber } from './numbers';
import { useDialler } from './useDialler';

// Narrower than this, the header's title needs the icon's room.
const ICON_FROM_WIDTH = 360;

export interface EmergencyButtonProps {
  /** Solid and larger, to stand on a map. */
  floating?: boolean;
}

/** One tap alerts support and opens the dialler, waiting for neither GPS nor network. */
export function EmergencyButton({ floating = false }: EmergencyButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const rider = useRider();
  const dialler = useDialler();
  const [sheetOpen, setSheetOpen] = useState(false);
  const color = floating ? 'onAccent' : 'danger';

  const raise = (): void => {
    dispatch(raiseAlert()).catch(ignoreFailure);
    dialler.dial(firstNumber(rider));
    haptics.play('warning');
    Keyboard.dismiss();
    setSheetOpen(true);
  };

  return (
    <>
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
      {sheetOpen && <EmergencySheet dialler={dialler} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
