import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { colorVariables } from '@/src/design-system';

import { useScheme } from './theme';

const VARIABLES = { light: vars(colorVariables('light')), dark: vars(colorVariables('dark')) };

/** The top of a window. A modal is a window of its own, which the app's colours do not reach. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
