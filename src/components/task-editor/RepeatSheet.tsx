import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findRepeatPreset, REPEAT_PRESETS } from '@/lib/dateFormatter';
import { listWeekdays } from '@/lib/dates';
import type { Weekday } from '@/lib/model';
import { useDateFormatter } from '@/store/hooks';

import type { DraftSheetProps } from './draftProps';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { RadioOption } from '../ui/RadioOption';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Text';
import { useIsNarrow } from '../ui/useIsNarrow';

export function RepeatSheet({ draft: { weekdays }, onChange, onClose }: DraftSheetProps): ReactNode {
  const { locale, formatWeekday } = useDateFormatter();
  const isNarrow = useIsNarrow();

  function toggleWeekday(weekday: Weekday): void {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    onChange({ weekdays: weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort() });
  }

  return (
    <Sheet title="Repeat" onDismiss={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <View role="radiogroup" aria-label="Repeat" style={layout.optionList}>
        {REPEAT_PRESETS.map((preset) => (
          <RadioOption
            key={preset.label}
            label={preset.label}
            isSelected={preset === findRepeatPreset(weekdays)}
            onPress={() => onChange({ weekdays: preset.weekdays })}
          />
        ))}
      </View>
      <View>
        <Caption>Or choose days</Caption>
        <View style={styles.weekdays}>
          {listWeekdays(locale.firstWeekday).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'short')}
              aria-label={formatWeekday(weekday, 'long')}
              isSelected={weekdays.includes(weekday)}
              isCompact
              maxFontScale={1.15}
              style={[styles.weekday, isNarrow && styles.narrowWeekday]}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  weekday: { width: '14.28%', paddingHorizontal: 2 },
  narrowWeekday: { width: '25%' },
});
