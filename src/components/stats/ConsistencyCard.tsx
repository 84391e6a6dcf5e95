import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import type { DaySummary } from '@/lib/energy';
import type { DateKey } from '@/lib/model';
import { formatCount } from '@/lib/numberFormat';
import { getDayTotals } from '@/lib/statistics';
import { useAppStore, useDateFormatter, useToday } from '@/store/hooks';

import { DayChart } from './DayChart';
import { PercentFigure } from '../energy/Meter';
import { STATUS_LABELS, StatusLabel } from '../energy/StatusMark';
import { openDay } from '../shell/navigation';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const COUNTED_STATUSES = ['perfect', 'off', 'overload'] as const;

interface SelectedDayProps {
  summaries: DaySummary[];
  index: number;
  onSelect: (date: DateKey) => void;
}

/** A bar is narrower than a finger, so the arrows reach the neighbouring days. */
function SelectedDay({ summaries, index, onSelect }: SelectedDayProps): ReactNode {
  const store = useAppStore();
  const today = useToday();
  const { accentContainer } = useColors();
  const { formatDateWithWeekday } = useDateFormatter();
  const summary = summaries[index];
  if (!summary) return null;
  const { date, status, finalEnergy } = summary;

  function renderArrow(step: number): ReactNode {
    const neighbour = summaries[index + step];
    return (
      <IconButton
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={step < 0 ? 'Earlier day' : 'Later day'}
        variant="plain"
        isDisabled={!neighbour}
        onPress={() => neighbour && onSelect(neighbour.date)}
      />
    );
  }

  return (
    <View style={[styles.selectedDay, { backgroundColor: accentContainer }]}>
      {renderArrow(-1)}
      <Touchable aria-live="polite" onPress={() => openDay(store, date)} style={styles.selectedDayText}>
        <Text variant="label" isBold style={layout.centeredText}>
          {formatDateWithWeekday(date, today)}
        </Text>
        <Caption style={layout.centeredText}>
          {status === 'empty' ? STATUS_LABELS.empty : `${STATUS_LABELS[status]} · ${finalEnergy}% left`}
          {' · '}
          <Caption isBold color="accent">
            Open&nbsp;day
          </Caption>
        </Caption>
      </Touchable>
      {renderArrow(1)}
    </View>
  );
}

export function ConsistencyCard({
  summaries,
  chartWidth,
}: {
  summaries: DaySummary[];
  chartWidth: number;
}): ReactNode {
  const { surfaceVariant } = useColors();
  const [selectedDate, setSelectedDate] = useState<DateKey | null>(null);
  const totals = getDayTotals(summaries);
  const sentence =
    totals.activeDayCount === 0
      ? 'No tasks in the last 30 days'
      : `${formatCount(totals.dayCounts.perfect, 'perfect day')} out of ${totals.activeDayCount} with tasks`;

  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`${totals.consistencyPercent}% consistency. ${sentence}`}>
        <PercentFigure percent={totals.consistencyPercent} color="text">
          <Text variant="label" color="textSecondary">
            consistency
          </Text>
        </PercentFigure>
        <Caption>{sentence}</Caption>
      </View>
      <DayChart
        summaries={summaries}
        width={chartWidth}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <SelectedDay
        summaries={summaries}
        index={summaries.findIndex(({ date }) => date === selectedDate)}
        onSelect={setSelectedDate}
      />
      <View style={styles.totals}>
        {COUNTED_STATUSES.map((status) => (
          <View
            key={status}
            accessible
            role="group"
            aria-label={formatCount(totals.dayCounts[status], `${status} day`)}
            style={[styles.total, { backgroundColor: surfaceVariant }]}
          >
            <Text variant="title">{totals.dayCounts[status]}</Text>
            <StatusLabel status={status} maxFontScale={COMPACT_FONT_SCALE} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  selectedDay: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  selectedDayText: { flex: 1, paddingVertical: SPACING.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
  total: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
