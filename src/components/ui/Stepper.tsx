import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StepAction {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface StepperProps {
  valueText: string;
  color?: ColorName;
  decrement: StepAction;
  increment: StepAction;
}

export function Stepper({ valueText, color, decrement, increment }: StepperProps): ReactNode {
  useAnnouncement(valueText);
  return (
    <View style={layout.row}>
      <IconButton icon="remove" variant="neutral" {...decrement} />
      <Text variant="display" color={color} style={[layout.fill, layout.centeredText]}>
        {valueText}
      </Text>
      <IconButton icon="add" variant="neutral" {...increment} />
    </View>
  );
}
