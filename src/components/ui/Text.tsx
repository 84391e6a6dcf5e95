import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  DARK_COLORS,
  FONTS,
  LIGHT_COLORS,
  TYPOGRAPHY,
  type ColorName,
  type Colors,
  type TextVariant,
} from '@/constants/theme';

import { useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
}

/** The two largest variants already exceed body text at twice its size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4 };

function createColorStyles(colors: Colors): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  );
}

const lightColorStyles = createColorStyles(LIGHT_COLORS);
const darkColorStyles = createColorStyles(DARK_COLORS);

export function Text({ variant = 'body', color = 'text', isBold, style, ...props }: TextProps): ReactNode {
  const colorStyles = useColors() === DARK_COLORS ? darkColorStyles : lightColorStyles;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.base, styles[variant], isBold && styles.bold, colorStyles[color], style]}
    />
  );
}

/** Secondary text at caption size. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  base: { includeFontPadding: false },
  bold: { fontFamily: FONTS.extraBold },
});
