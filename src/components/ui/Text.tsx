import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONTS, TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';

import { useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
}

/** The two largest variants already exceed body text at twice its size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4 };

export function Text({ variant = 'body', color = 'text', isBold, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.base, styles[variant], isBold && styles.bold, { color: colors[color] }, style]}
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
