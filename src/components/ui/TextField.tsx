import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput as NativeTextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/constants/theme';

import { Icon } from './Icon';
import { layout } from './layout';
import { Caption } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

export type TextInputHandle = NativeTextInput;

/** An unframed input in the app's font. It has no `lineHeight`, which shifts single-line text on iOS. */
export function TextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInputHandle> }): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

export function FieldError({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="lowText" />
      <Caption color="lowText" style={layout.shrink}>
        {message}
      </Caption>
    </View>
  );
}

export function TextField({
  label,
  error = null,
  ...props
}: TextInputProps & { label: string; error?: string | null }): ReactNode {
  const colors = useColors();
  const frameColors = {
    backgroundColor: colors.surfaceVariant,
    borderColor: error ? colors.lowFill : colors.outline,
  };
  return (
    <View style={styles.field}>
      <Caption>{label}</Caption>
      <TextInput aria-label={label} {...props} style={[styles.frame, frameColors]} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    includeFontPadding: false,
  },
  field: { gap: SPACING.xs },
  frame: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control, borderWidth: 1 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
});
