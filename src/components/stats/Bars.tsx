import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

interface Bar {
  value: number;
  color: string;
}

interface BarsProps {
  bars: Bar[];
  maxValue: number;
  width: number;
  height: number;
  /** The share of each bar's slot that the bar fills. */
  fillRatio: number;
}

/** Draws equally spaced bars behind its parent's labels and touch targets, anchored to the bottom edge. */
export function Bars({ bars, maxValue, width, height, fillRatio }: BarsProps): ReactNode {
  const slotWidth = width / bars.length;
  const barWidth = slotWidth * fillRatio;
  const spacing = slotWidth - barWidth;
  return (
    <View testID="bars" aria-hidden style={[styles.chart, { height, left: spacing / 2 }]}>
      <BarChart
        data={bars.map(({ value, color }) => ({ value, frontColor: color }))}
        maxValue={maxValue}
        noOfSections={1}
        width={width}
        height={height}
        barWidth={barWidth}
        barBorderRadius={Math.min(barWidth / 2, 10)}
        spacing={spacing}
        initialSpacing={0}
        yAxisExtraHeight={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', right: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'none' },
});
