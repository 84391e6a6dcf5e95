import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import type { MonthTotal } from '@/lib/statistics';
import { useDateFormatter } from '@/store/hooks';

import { Bars } from './Bars';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { useColors } from '../ui/theme';

const CHART_HEIGHT = 84;
/** Keeps the bar of a month without completed tasks visible. */
const MIN_BAR_HEIGHT = 4;

export function MonthCard({
  monthTotals,
  chartWidth,
}: {
  monthTotals: MonthTotal[];
  chartWidth: number;
}): ReactNode {
  const colors = useColors();
  const { formatMonth } = useDateFormatter();
  const maxCount = Math.max(1, ...monthTotals.map((total) => total.doneCount));
  const bars = monthTotals.map((total, index) => ({
    ...total,
    value: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * total.doneCount) / maxCount),
    color: index === monthTotals.length - 1 ? colors.accent : colors.accentMuted,
  }));
  const summary = monthTotals
    .map(({ month, doneCount }) => `${formatMonth(month, 'long')} ${doneCount}`)
    .join(', ');

  return (
    <Card>
      <Text role="heading" variant="heading">
        Tasks completed
      </Text>
      <View accessible role="img" aria-label={`Tasks completed: ${summary}`} style={styles.chart}>
        <View style={styles.columns}>
          <Bars
            bars={bars}
            maxValue={CHART_HEIGHT}
            width={chartWidth}
            height={CHART_HEIGHT}
            fillRatio={0.72}
          />
          {bars.map(({ month, doneCount, value }) => (
            <Caption
              key={month}
              isBold
              color="text"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[layout.fill, layout.centeredText, { marginBottom: value + 2 }]}
            >
              {doneCount}
            </Caption>
          ))}
        </View>
        <View style={styles.columns}>
          {bars.map(({ month }) => (
            <Caption
              key={month}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[layout.fill, layout.centeredText]}
            >
              {formatMonth(month, 'short')}
            </Caption>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
});
