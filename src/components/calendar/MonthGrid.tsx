import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { getDayOfMonth, listMonthWeeks, listWeekdays } from '@/lib/dates';
import type { DayStatus } from '@/lib/energy';
import type { DateKey } from '@/lib/model';
import { formatCount } from '@/lib/numberFormat';
import { useDateFormatter } from '@/store/hooks';
import type { MonthSummaries } from '@/store/queries';

import { STATUS_LABELS, StatusLabel, StatusMark } from '../energy/StatusMark';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const LEGEND_STATUSES: DayStatus[] = ['perfect', 'off', 'overload', 'projected'];

interface DayCellProps {
  date: DateKey;
  fullDate: string;
  status: DayStatus;
  taskCount: number;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: DateKey) => void;
}

const DayCell = memo(function DayCell({
  date,
  fullDate,
  status,
  taskCount,
  isToday,
  isSelected,
  onSelect,
}: DayCellProps): ReactNode {
  const colors = useColors();
  const statusText = STATUS_LABELS[status].toLowerCase();
  return (
    <View style={layout.fill}>
      <Touchable
        aria-label={
          taskCount === 0
            ? `${fullDate}, ${statusText}`
            : `${fullDate}, ${statusText}, ${formatCount(taskCount, 'task')}`
        }
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          isToday && { backgroundColor: colors.accentContainer },
          isSelected && { borderColor: colors.accent },
        ]}
      >
        <Text
          isBold={isToday}
          color={isToday || isSelected ? 'accent' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </Touchable>
      {taskCount > 0 && (
        <View aria-hidden style={styles.count}>
          <StatusMark status={status} />
          <Caption maxFontSizeMultiplier={1.1}>{taskCount}</Caption>
        </View>
      )}
    </View>
  );
});

interface MonthGridProps extends MonthSummaries {
  today: DateKey;
  selectedDate?: DateKey;
  onSelect: (date: DateKey) => void;
}

export function MonthGrid({ month, summaries, today, selectedDate, onSelect }: MonthGridProps): ReactNode {
  const { locale, formatWeekday, formatFullDate } = useDateFormatter();

  function renderCell(date: DateKey | null, index: number): ReactNode {
    const summary = date && summaries[getDayOfMonth(date) - 1];
    if (!summary) return <View key={index} style={layout.fill} />;
    return (
      <DayCell
        key={index}
        date={summary.date}
        fullDate={formatFullDate(summary.date)}
        status={summary.status}
        taskCount={summary.taskCount}
        isToday={date === today}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View>
      <View style={styles.weekdays}>
        {listWeekdays(locale.firstWeekday).map((weekday) => (
          <Caption
            key={weekday}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={[layout.fill, layout.centeredText]}
          >
            {formatWeekday(weekday, 'short')}
          </Caption>
        ))}
      </View>
      {listMonthWeeks(month, locale.firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(renderCell)}
        </View>
      ))}
      <View style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <StatusLabel key={status} status={status} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.sm },
  week: { flexDirection: 'row' },
  cell: {
    minHeight: 56,
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: 22,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  count: {
    position: 'absolute',
    bottom: 7,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    pointerEvents: 'none',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
  },
});
