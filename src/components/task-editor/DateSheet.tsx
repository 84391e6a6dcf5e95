import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { getMonthKey, shiftDate, shiftMonth } from '@/lib/dates';
import type { DateKey } from '@/lib/model';
import { useDateFormatter, useQuery, useToday } from '@/store/hooks';
import { queryMonth } from '@/store/queries';

import type { DraftSheetProps } from './draftProps';
import { MonthArrows } from '../calendar/MonthArrows';
import { MonthGrid } from '../calendar/MonthGrid';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function DateSheet({ draft, onChange, onClose }: DraftSheetProps): ReactNode {
  const today = useToday();
  const { formatMonth, formatRelativeDate } = useDateFormatter();
  const [chosenMonth, setChosenMonth] = useState(getMonthKey(draft.date));
  const monthSummaries = useQuery(queryMonth, chosenMonth);
  if (!monthSummaries) return null;
  const { month } = monthSummaries;

  function shiftChosenMonth(monthCount: number): void {
    setChosenMonth((previousMonth) => shiftMonth(previousMonth, monthCount));
  }

  function selectDate(date: DateKey): void {
    onChange({ date });
    onClose();
  }

  return (
    <Sheet title="Date" onDismiss={onClose}>
      <View style={layout.chipRow}>
        {[today, shiftDate(today, 1)].map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date, today)}
            isSelected={date === draft.date}
            onPress={() => selectDate(date)}
          />
        ))}
      </View>
      <View style={layout.row}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={layout.fill}>
          {formatMonth(month, 'long')} {month.slice(0, 4)}
        </Text>
        <MonthArrows variant="neutral" onShift={shiftChosenMonth} />
      </View>
      {/* No swipe here: inside an iOS modal, a pan does not cancel the press on a cell. */}
      <MonthGrid {...monthSummaries} today={today} selectedDate={draft.date} onSelect={selectDate} />
    </Sheet>
  );
}
