import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { GUTTER } from '@/src/design-system';
import { classes } from '@/src/utils/classes';

import { MAX_TEXT_SCALE, TextScaleLimit } from './Text';
import { ThemeScope } from './ThemeScope';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Places the content in the room that the keyboard leaves. */
  className: string;
  children: ReactNode;
}

/** The dimmed window behind a sheet or dialog. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  // Left open, it would cover the screen that a tapped notification brings up.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
  // A keyboard that is already up would hide it, and only a modal closes that by itself.
  useEffect(() => {
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  const content = (
    <ThemeScope>
      <GestureHandlerRootView>
        <View className="flex-1 bg-scrim">
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <View
              onAccessibilityEscape={onClose}
              className={classes('flex-1', className)}
              style={{ paddingTop: insets.top + GUTTER }}
            >
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                className="absolute inset-0 web:outline-none"
              />
              <TextScaleLimit value={MAX_TEXT_SCALE}>{children}</TextScaleLimit>
            </View>
          </KeyboardAvoidingView>
        </View>
      </GestureHandlerRootView>
    </ThemeScope>
  );

  // iOS changes one modal at a time: one that opens as another closes would never show.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
