import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Text } from './Text';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  background?: ColorName;
  color?: ColorName;
  /** Follows the label in its own colour. */
  suffix?: { text: string; color: ColorName };
  /** Drops the side padding, for a chip whose width comes from a grid. */
  isCompact?: boolean;
  maxFontScale?: number;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  background = 'surfaceVariant',
  color = 'text',
  suffix,
  isCompact,
  maxFontScale,
  style,
  ...props
}: ChipProps): ReactNode {
  const colors = useColors();
  const backgroundColor = colors[isSelected ? 'accent' : background];
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.shape, !isCompact && styles.padded, { backgroundColor }]}>
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : color}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.text}
        >
          {label}
          {suffix && (
            <Text variant="label" isBold color={suffix.color} style={styles.text}>
              {` ${suffix.text}`}
            </Text>
          )}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  shape: {
    minHeight: 38,
    borderRadius: 19,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  padded: { minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.md },
  text: { fontSize: 14 },
});
