import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAND_COLORS, COMPACT_FONT_SCALE } from '@/constants/theme';
import { countDaysBetween, DAYS_PER_WEEK, getDayOfMonth, getMonthKey, getWeekday } from '@/lib/dates';
import { getEnergyBand } from '@/lib/energy';
import type { DateKey } from '@/lib/model';
import { formatPercent } from '@/lib/numberFormat';
import { useDateFormatter, useQuery, useToday } from '@/store/hooks';
import { queryUpcomingEntries, type UpcomingEntry } from '@/store/queries';

import { Card, Divider, SectionTitle } from '../ui/Card';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface UpcomingListProps {
  onSelect: (date: DateKey) => void;
}

function UpcomingRow({ summary, tasks, onSelect }: UpcomingEntry & UpcomingListProps): ReactNode {
  const { date, plannedEnergy, status } = summary;
  const { formatWeekday, formatMonth } = useDateFormatter();
  const isWithinWeek = countDaysBetween(useToday(), date) < DAYS_PER_WEEK;
  const datePrefix = isWithinWeek
    ? formatWeekday(getWeekday(date), 'short')
    : formatMonth(getMonthKey(date), 'short');
  const titles = tasks.map((task) => task.title).join(', ');
  const outcome = status === 'overload' ? 'Overload' : `ends at ${formatPercent(plannedEnergy)}`;
  return (
    <Touchable
      aria-label={`${datePrefix} ${getDayOfMonth(date)}, ${titles}, ${outcome}`}
      onPress={() => onSelect(date)}
      style={styles.row}
    >
      <View style={styles.date}>
        <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{datePrefix}</Caption>
        <Text isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getDayOfMonth(date)}
        </Text>
      </View>
      <Text variant="paragraph" numberOfLines={2} style={layout.fill}>
        {titles}
      </Text>
      <Text
        variant="label"
        isBold
        color={BAND_COLORS[getEnergyBand(plannedEnergy)].text}
        maxFontSizeMultiplier={1.1}
        style={styles.outcome}
      >
        {outcome}
      </Text>
    </Touchable>
  );
}

export function UpcomingList({ onSelect }: UpcomingListProps): ReactNode {
  const entries = useQuery(queryUpcomingEntries);
  if (!entries) return null;
  return (
    <>
      <SectionTitle>Coming up</SectionTitle>
      <Card isList>
        {entries.length === 0 && (
          <ListRow icon="sunny-outline" title="Nothing planned yet" subtitle="Tap a day above to plan it." />
        )}
        {entries.map((entry, index) => (
          <Fragment key={entry.summary.date}>
            {index > 0 && <Divider inset={60} />}
            <UpcomingRow {...entry} onSelect={onSelect} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: 16,
    paddingVertical: 8,
  },
  date: { minWidth: 40, alignItems: 'center' },
  outcome: { flexShrink: 0, fontSize: 14 },
});
