import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import { Easing, useReducedMotion, type WithTimingConfig } from 'react-native-reanimated';

import { DARK_COLORS, DURATION_MS, LIGHT_COLORS, type Colors } from '@/constants/theme';

const ColorsContext = createContext<Colors>(LIGHT_COLORS);
const easing = Easing.out(Easing.cubic);

/** Reanimated skips these animations when the phone asks for reduced motion. */
export const TIMING: Record<keyof typeof DURATION_MS, WithTimingConfig> = {
  control: { duration: DURATION_MS.control, easing },
  meter: { duration: DURATION_MS.meter, easing },
  sheet: { duration: DURATION_MS.sheet, easing },
};

export function useColors(): Colors {
  return use(ColorsContext);
}

function createPaperTheme(baseTheme: MD3Theme, colors: Colors, isMotionReduced: boolean): MD3Theme {
  const { accent, surface, text, backdrop } = colors;
  return {
    ...baseTheme,
    dark: colors === DARK_COLORS,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: { ...baseTheme.colors, primary: accent, surface, onSurface: text, backdrop },
  };
}

/** Follows the system's colour scheme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotion();
  // Importing Paper's themes by name would pull all of Paper into the bundle.
  const defaultPaperTheme = usePaperTheme();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={createPaperTheme(defaultPaperTheme, colors, isMotionReduced)}>
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </PaperThemeProvider>
    </ColorsContext>
  );
}
