import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FULL_ENERGY } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { DaySummary } from '@/lib/energy';
import type { DateKey } from '@/lib/model';
import { useDateFormatter } from '@/store/hooks';

import { Bars } from './Bars';
import { STATUS_COLORS, STATUS_LABELS } from '../energy/StatusMark';
import { Deferred } from '../ui/Deferred';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { useColors } from '../ui/theme';

const CHART_HEIGHT = 110;
const AXIS_WIDTH = 28;
const AXIS_VALUES = [FULL_ENERGY, FULL_ENERGY / 2, 0];
/** Keeps the bar of a day that ended at 0 visible. */
const MIN_BAR_VALUE = 6;

interface DayChartProps {
  summaries: DaySummary[];
  width: number;
  selectedDate: DateKey | null;
  onSelect: (date: DateKey) => void;
}

export function getBarValue({ status, finalEnergy }: DaySummary): number {
  return status === 'empty' ? 0 : Math.max(MIN_BAR_VALUE, finalEnergy);
}

function DayBars({ summaries, width, selectedDate, onSelect }: DayChartProps): ReactNode {
  const colors = useColors();
  const { formatShortDate } = useDateFormatter();
  const bars = summaries.map((summary) => ({
    value: getBarValue(summary),
    color: colors[STATUS_COLORS[summary.status]],
  }));

  function describeDay({ date, status, finalEnergy }: DaySummary): string {
    const statusText = `${formatShortDate(date)}, ${STATUS_LABELS[status].toLowerCase()}`;
    return status === 'empty' ? statusText : `${statusText}, ${finalEnergy}%`;
  }

  return (
    <>
      {summaries.map((summary) => (
        <Pressable
          key={summary.date}
          role="button"
          aria-label={describeDay(summary)}
          onPress={() => onSelect(summary.date)}
          style={[styles.slot, summary.date === selectedDate && { backgroundColor: colors.accentMuted }]}
        />
      ))}
      <Bars
        bars={bars}
        maxValue={FULL_ENERGY}
        width={width - AXIS_WIDTH}
        height={CHART_HEIGHT}
        fillRatio={0.7}
      />
    </>
  );
}

export function DayChart(props: DayChartProps): ReactNode {
  const colors = useColors();
  const { formatShortDate } = useDateFormatter();
  const firstDate = props.summaries[0]?.date;

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        <View aria-hidden style={styles.axis}>
          {AXIS_VALUES.map((value) => (
            <View key={value} style={styles.rule}>
              <Caption maxFontSizeMultiplier={1} style={styles.axisLabel}>
                {value}
              </Caption>
              <View style={[styles.ruleLine, { backgroundColor: colors.divider }]} />
            </View>
          ))}
        </View>
        <Deferred>
          <DayBars {...props} />
        </Deferred>
      </View>
      <View style={layout.spreadRow}>
        <Caption maxFontSizeMultiplier={1}>{firstDate && formatShortDate(firstDate)}</Caption>
        <Caption maxFontSizeMultiplier={1}>Energy at day’s end</Caption>
        <Caption maxFontSizeMultiplier={1}>Today</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH, paddingTop: SPACING.md, gap: 6 },
  plot: { height: CHART_HEIGHT, flexDirection: 'row' },
  axis: {
    position: 'absolute',
    top: -9,
    bottom: -9,
    left: -AXIS_WIDTH,
    right: 0,
    justifyContent: 'space-between',
  },
  rule: { flexDirection: 'row', alignItems: 'center' },
  axisLabel: { width: AXIS_WIDTH, paddingRight: 5, fontSize: 12, textAlign: 'right' },
  ruleLine: { flex: 1, height: 1 },
  slot: { flex: 1, marginVertical: -3, borderRadius: 5 },
});
