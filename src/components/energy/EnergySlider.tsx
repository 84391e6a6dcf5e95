import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Stepper } from '../ui/Stepper';
import { useColors } from '../ui/theme';

const BUTTON_STEP = 5;

interface EnergySliderProps {
  label: string;
  value: number;
  /** `value` as the user reads it. */
  valueText: string;
  color?: ColorName;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
}

/** The slider moves by 1; the steppers move to the neighbouring multiple of `BUTTON_STEP`. */
export function EnergySlider({
  label,
  value,
  valueText,
  color,
  minValue,
  maxValue,
  onChange,
}: EnergySliderProps): ReactNode {
  const colors = useColors();
  const lowerValue = Math.max(minValue, (Math.ceil(value / BUTTON_STEP) - 1) * BUTTON_STEP);
  const higherValue = Math.min(maxValue, (Math.floor(value / BUTTON_STEP) + 1) * BUTTON_STEP);
  return (
    <View>
      <Stepper
        valueText={valueText}
        color={color}
        decrement={{
          label: 'Less energy',
          isDisabled: value <= minValue,
          onPress: () => onChange(lowerValue),
        }}
        increment={{
          label: 'More energy',
          isDisabled: value >= maxValue,
          onPress: () => onChange(higherValue),
        }}
      />
      {/* The native slider takes no label or value text, so this view stands for it with screen readers. */}
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={minValue}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(nativeEvent.actionName === 'increment' ? higherValue : lowerValue)
        }
      >
        <View aria-hidden>
          <Slider
            value={value}
            minimumValue={minValue}
            maximumValue={maxValue}
            step={1}
            tapToSeek
            onValueChange={onChange}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.accentMuted}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
