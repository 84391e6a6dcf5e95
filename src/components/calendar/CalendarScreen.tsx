import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { getMonthKey, shiftMonth } from '@/lib/dates';
import type { DateKey, MonthKey } from '@/lib/model';
import { useAppStore, useDateFormatter, useQuery, useToday } from '@/store/hooks';
import { queryMonth } from '@/store/queries';

import { MonthArrows } from './MonthArrows';
import { MonthGrid } from './MonthGrid';
import { UpcomingList } from './UpcomingList';
import { openDay } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Deferred } from '../ui/Deferred';
import { Screen, ScreenBody, ScreenHeader } from '../ui/Screen';
import { SwipePager } from '../ui/SwipePager';

export function CalendarScreen(): ReactNode {
  const store = useAppStore();
  const today = useToday();
  const { formatMonth } = useDateFormatter();
  const currentMonth = getMonthKey(today);
  // Null follows `currentMonth`, also over the turn of a month.
  const [chosenMonth, setChosenMonth] = useState<MonthKey | null>(null);
  const monthSummaries = useQuery(queryMonth, chosenMonth ?? currentMonth);
  const month = monthSummaries?.month ?? currentMonth;

  function shiftChosenMonth(monthCount: number): void {
    setChosenMonth((previousMonth) => shiftMonth(previousMonth ?? currentMonth, monthCount));
  }

  function selectDay(date: DateKey): void {
    void openDay(store, date);
  }

  return (
    <Screen>
      <ScreenHeader title={formatMonth(month, 'long')} subtitle={month.slice(0, 4)}>
        {month !== currentMonth && (
          <Button label="Today" variant="surface" maxFontScale={1} onPress={() => setChosenMonth(null)} />
        )}
        <MonthArrows onShift={shiftChosenMonth} />
      </ScreenHeader>
      {monthSummaries && (
        <ScreenBody>
          <SwipePager pageKey={month} onSwipe={shiftChosenMonth}>
            <Card style={styles.card}>
              <MonthGrid {...monthSummaries} today={today} onSelect={selectDay} />
            </Card>
          </SwipePager>
          <Deferred>
            <UpcomingList onSelect={selectDay} />
          </Deferred>
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
});
