import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useAppStore, useQuery, useToday } from '@/store/hooks';
import { queryStatistics, type Statistics } from '@/store/queries';

import { ConsistencyCard } from './ConsistencyCard';
import { InsightsCard } from './InsightsCard';
import { MonthCard } from './MonthCard';
import { openDay } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Deferred } from '../ui/Deferred';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Screen, ScreenBody, ScreenHeader } from '../ui/Screen';

/** The page margin and the card padding, on both sides. */
const CHART_MARGINS = 4 * SPACING.lg;

function StatsContent({ summaries, monthTotals, insights }: Statistics): ReactNode {
  const store = useAppStore();
  const today = useToday();
  // Deriving the width, instead of measuring it, draws the charts in the first frame.
  const chartWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - CHART_MARGINS;

  if (monthTotals.every((total) => total.doneCount === 0)) {
    return (
      <EmptyState
        illustration="chart"
        title="Complete tasks to see statistics"
        message="Check one off, and your days show up here."
      >
        <Button label="Go to today" onPress={() => openDay(store, today)} />
      </EmptyState>
    );
  }
  return (
    <View style={layout.stack}>
      <ConsistencyCard summaries={summaries} chartWidth={chartWidth} />
      <Deferred>
        <MonthCard monthTotals={monthTotals} chartWidth={chartWidth} />
        <InsightsCard insights={insights} />
      </Deferred>
    </View>
  );
}

export function StatsScreen(): ReactNode {
  const statistics = useQuery(queryStatistics);
  return (
    <Screen>
      <ScreenHeader title="Stats" subtitle="Last 30 days" />
      <ScreenBody>{statistics && <StatsContent {...statistics} />}</ScreenBody>
    </Screen>
  );
}
