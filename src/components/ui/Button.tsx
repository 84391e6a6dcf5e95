import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

type ButtonVariant = 'primary' | 'tonal' | 'surface' | 'neutral' | 'plain' | 'danger' | 'plainDanger';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName | null; content: ColorName }> = {
  primary: { background: 'accent', content: 'onAccent' },
  tonal: { background: 'accentContainer', content: 'accent' },
  surface: { background: 'surface', content: 'text' },
  neutral: { background: 'surfaceVariant', content: 'text' },
  plain: { background: null, content: 'textSecondary' },
  danger: { background: 'lowText', content: 'onAccent' },
  plainDanger: { background: 'surface', content: 'lowText' },
};

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  isBusy?: boolean;
  maxFontScale?: number;
}

interface ButtonShapeProps extends Omit<BaseButtonProps, 'label'> {
  variant: ButtonVariant;
  ariaLabel?: string;
  children: ReactNode;
}

function ButtonShape({
  ariaLabel,
  onPress,
  variant,
  isDisabled,
  style,
  children,
}: ButtonShapeProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  const pressColor = `${colors[content]}29`;
  return (
    <TouchableRipple
      role="button"
      aria-label={ariaLabel}
      borderless
      disabled={isDisabled}
      onPress={() => onPress()}
      rippleColor={pressColor}
      underlayColor={pressColor}
      style={[
        styles.shape,
        background && { backgroundColor: colors[background] },
        background === 'surface' && styles.raised,
        isDisabled && layout.disabled,
        style,
      ]}
    >
      {children}
    </TouchableRipple>
  );
}

export function Button({
  label,
  icon,
  isBusy,
  maxFontScale,
  variant = 'primary',
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content } = VARIANT_COLORS[variant];
  return (
    <ButtonShape variant={variant} {...props}>
      <View style={styles.content}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && <Icon name={icon} size={18} color={content} />}
        <Text
          variant="label"
          isBold
          color={content}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </ButtonShape>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'surface',
  ...props
}: BaseButtonProps & { icon: IconName }): ReactNode {
  return (
    <ButtonShape variant={variant} ariaLabel={label} {...props}>
      <Icon name={icon} color={VARIANT_COLORS[variant].content} />
    </ButtonShape>
  );
}

const styles = StyleSheet.create({
  shape: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { boxShadow: FLOATING_SHADOW },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
