import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface TaskCheckboxProps {
  label: string;
  isChecked: boolean;
  /** A round box marks a task as done; a square one selects it. */
  isSquare: boolean;
  isDisabled: boolean | undefined;
  onToggle: () => void;
}

export function TaskCheckbox({
  label,
  isChecked,
  isSquare,
  isDisabled,
  onToggle,
}: TaskCheckboxProps): ReactNode {
  const { accent, outline } = useColors();
  const stateColors = isChecked ? { backgroundColor: accent, borderColor: accent } : { borderColor: outline };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.box, isSquare && styles.square, stateColors]}>
        {isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 52, justifyContent: 'center', paddingLeft: SPACING.lg },
  box: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: 8 },
});
