import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScroll, Pinned } from '@/src/components/ui';

import { TopBar } from './TopBar';
import { usePullToRefresh } from './usePullToRefresh';

export interface ScreenProps {
  /** Without one the screen has no header. */
  title?: string;
  subtitle?: string;
  /** By default every screen but a tab has a back button. */
  back?: boolean;
  /** Pinned above the home bar and the keyboard: the main action, or a composer. */
  footer?: ReactNode;
  /** Off for a screen whose own list scrolls; it then gets no padding either. */
  scroll?: boolean;
  /** When this changes, the content starts again from its top. */
  topic?: string;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  footer,
  scroll = true,
  topic,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <View className="flex-1 bg-page">
      {/* Android draws edge to edge, so it no longer shrinks the window for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
          }}
        >
          {title !== undefined && (
            <TopBar title={title} subtitle={subtitle} back={back ?? !isTab} />
          )}
          {scroll ? (
            <FormScroll
              key={topic}
              refreshControl={refreshControl}
              contentContainerClassName="grow gap-4 p-gutter"
            >
              {children}
            </FormScroll>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? (
            <Pinned className="gap-2 border-t border-line px-gutter py-3">{footer}</Pinned>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
