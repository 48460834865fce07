import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { SchemeContext, ThemeScope } from '@/src/components/ui';
import { type Palette, palettes } from '@/src/design-system';
import { useSettings } from '@/src/store';

function navigatorTheme(base: Theme, { accent, page, ink, line }: Palette): Theme {
  return {
    ...base,
    colors: {
      primary: accent,
      background: page,
      card: page,
      text: ink,
      border: line,
      notification: accent,
    },
  };
}

const NAVIGATOR_THEMES = {
  light: navigatorTheme(DefaultTheme, palettes.light),
  dark: navigatorTheme(DarkTheme, palettes.dark),
};

/** Light or dark, as the rider chose or else as the phone is set. */
export function LookProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useSettings();
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? phoneScheme : appearance;

  // The keyboard and the system's prompts follow this.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={NAVIGATOR_THEMES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeScope>{children}</ThemeScope>
      </ThemeProvider>
    </SchemeContext>
  );
}
