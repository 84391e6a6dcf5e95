import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Task } from '@/lib/model';
import { formatPercent } from '@/lib/numberFormat';
import { arrangeWithDraft } from '@/lib/planning/draftProjection';
import { getFirstDate, type TaskDraft } from '@/lib/taskDraft';
import { useDateFormatter, useQuery, useToday } from '@/store/hooks';
import { queryDayTasks } from '@/store/queries';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';

/** Says where the draft's day would end. `task` is the stored version that the draft replaces. */
export function BudgetHint({ draft, task }: { draft: TaskDraft; task: Task | null }): ReactNode {
  const today = useToday();
  const { formatNearDate } = useDateFormatter();
  const date = task ? draft.date : getFirstDate(draft);
  const dayTasks = useQuery(queryDayTasks, date);
  if (date < today) return null;
  if (!dayTasks) return <View style={styles.hint} />;

  const { energyDeficit, plannedEnergy, promotedTasks } = arrangeWithDraft(
    { ...draft, date },
    task,
    dayTasks,
    today,
  );
  const dayName = date === today ? 'Today' : formatNearDate(date, today);
  const isFeasible = energyDeficit === 0;
  const color = isFeasible ? 'highText' : 'lowText';
  const verdict = promotedTasks.length > 0 ? 'Fits after a break.' : 'Fits.';
  return (
    <View aria-live="polite" style={styles.hint}>
      <Icon name={isFeasible ? 'checkmark-circle' : 'alert-circle'} size={16} color={color} />
      <Caption color={color} style={layout.shrink}>
        {isFeasible
          ? `${verdict} ${dayName} would end at ${formatPercent(plannedEnergy)}`
          : `${dayName} would be ${energyDeficit} over`}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
  },
});
