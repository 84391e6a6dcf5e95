import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { createIndexes } from '@/lib/collections';
import { buildTimeOfDay, padTwoDigits, parseTimeOfDay, toTwelveHour } from '@/lib/timeOfDay';
import { useDateFormatter, useServices } from '@/store/hooks';

import type { DraftSheetProps } from './draftProps';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { Caption } from '../ui/Text';

const MINUTE_OPTIONS = createIndexes(12).map((index) => ({
  value: index * 5,
  label: `:${padTwoDigits(index * 5)}`,
}));
const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

interface OptionGridProps {
  label: string;
  options: { value: number; label: string }[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

function OptionGrid({ label, options, selectedValue, onSelect }: OptionGridProps): ReactNode {
  return (
    <View>
      <Caption>{label}</Caption>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === selectedValue}
            isCompact
            maxFontScale={COMPACT_FONT_SCALE}
            style={styles.cell}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

/** Two taps set a time in steps of five minutes; the stepper reaches the minutes between. */
export function TimeSheet({ draft, onChange, onClose }: DraftSheetProps): ReactNode {
  const { clock } = useServices();
  const { locale, formatTime } = useDateFormatter();
  const [time, setTime] = useState(
    () => draft.time ?? buildTimeOfDay(clock.getCurrentTime().getHours() + 1, 0),
  );
  const { hour, minute } = parseTimeOfDay(time);
  const periodStart = hour - (hour % 12);
  const hourOptions = locale.uses24HourClock
    ? createIndexes(24).map((value) => ({ value, label: padTwoDigits(value) }))
    : createIndexes(12).map((index) => ({ value: periodStart + index, label: String(toTwelveHour(index)) }));

  function confirmTime(): void {
    onChange({ time });
    onClose();
  }

  return (
    <Sheet
      title="Time"
      onDismiss={onClose}
      footer={<Button label={`Set ${formatTime(time)}`} onPress={confirmTime} />}
    >
      <Stepper
        valueText={formatTime(time)}
        decrement={{ label: 'One minute earlier', onPress: () => setTime(buildTimeOfDay(hour, minute - 1)) }}
        increment={{ label: 'One minute later', onPress: () => setTime(buildTimeOfDay(hour, minute + 1)) }}
      />
      {!locale.uses24HourClock && (
        <OptionGrid
          label="Part of the day"
          options={PERIOD_OPTIONS}
          selectedValue={periodStart}
          onSelect={(value) => setTime(buildTimeOfDay(value + (hour % 12), minute))}
        />
      )}
      <OptionGrid
        label="Hour"
        options={hourOptions}
        selectedValue={hour}
        onSelect={(value) => setTime(buildTimeOfDay(value, minute))}
      />
      <OptionGrid
        label="Minute"
        options={MINUTE_OPTIONS}
        selectedValue={minute}
        onSelect={(value) => setTime(buildTimeOfDay(hour, value))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { flexGrow: 1, width: '16%', paddingHorizontal: 3 },
});
