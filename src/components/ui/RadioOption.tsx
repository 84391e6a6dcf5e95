import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';

import { Icon } from './Icon';
import { layout } from './layout';
import { Caption, Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface RadioOptionProps {
  label: string;
  description?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioOption({
  label,
  description,
  trailing,
  isSelected,
  onPress,
}: RadioOptionProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.accentContainer : colors.surfaceVariant;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.option, { backgroundColor, borderColor: isSelected ? colors.accent : backgroundColor }]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={26}
        color={isSelected ? 'accent' : 'outline'}
      />
      <View style={layout.fill}>
        <Text isBold>{label}</Text>
        {description !== undefined && <Caption>{description}</Caption>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control + 4,
    borderWidth: 2,
  },
});
