import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Task, TaskTemplate } from '@/lib/model';
import { arrangeTasks, type Arrangement } from '@/lib/planning/feasibility';
import { findPostponeFix, findRechargeFix } from '@/lib/planning/overloadFixes';
import type { Plan } from '@/lib/planning/plan';
import { abbreviateTitle } from '@/lib/text';
import { applyPlan } from '@/store/actions/taskActions';
import { useAppState, useAppStore, useDateFormatter, useToday } from '@/store/hooks';

import { TemplateChips } from '../energy/TemplateChips';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Caption } from '../ui/Text';
import { useSingleFlight } from '../ui/useSingleFlight';

type ApplyFix = (fix: Omit<Plan, 'date'>, undoText: string) => void;

interface BudgetNoticeProps {
  currentEnergy: number;
  undoneTasks: Task[];
}

function OverloadFixes({
  currentEnergy,
  undoneTasks,
  onApply,
}: BudgetNoticeProps & { onApply: ApplyFix }): ReactNode {
  const today = useToday();
  const { formatNearDate } = useDateFormatter();
  const recentTemplates = useAppState((state) => state.recentTemplates);
  const upcomingDays = useAppState((state) => state.upcomingDays);
  const reserveEnergy = useAppState((state) => state.settings.reserveEnergy);
  const { template, remainingDeficit } = findRechargeFix(currentEnergy, undoneTasks, recentTemplates);
  const postponeFix = findPostponeFix(currentEnergy, undoneTasks, upcomingDays, reserveEnergy);

  function addRecharge(recharge: TaskTemplate): void {
    onApply({ addedTemplates: [recharge] }, `Added ${abbreviateTitle(recharge.title)}`);
  }

  function renderPostponeChip(): ReactNode {
    if (!postponeFix) return null;
    const { task, destination } = postponeFix;
    const title = abbreviateTitle(task.title);
    const undoText = `Moved ${title} to ${formatNearDate(destination.date, today)}`;
    return (
      <Chip
        label={`Move ${title} to ${formatNearDate(destination.date, today, 'short')}${destination.isBelowReserve ? ' (tight)' : ''}`}
        background="surface"
        onPress={() => onApply({ moves: [{ taskId: task.id, date: destination.date }] }, undoText)}
      />
    );
  }

  return (
    <>
      <View style={layout.chipRow}>
        <TemplateChips templates={[template]} prefix="Add " background="surface" onSelect={addRecharge} />
        {renderPostponeChip()}
      </View>
      {remainingDeficit > 0 && (
        <Caption color="lowText" style={styles.remainder}>
          With {abbreviateTitle(template.title)} you would still be {remainingDeficit} over.
          {undoneTasks.length > 0 && ' Try “What\u00A0fits?”'}
        </Caption>
      )}
    </>
  );
}

function ReorderFix({ promotedTasks, onApply }: { promotedTasks: Task[]; onApply: ApplyFix }): ReactNode {
  const [firstTask] = promotedTasks;
  if (!firstTask) return null;
  const subject =
    promotedTasks.length === 1 ? abbreviateTitle(firstTask.title) : `${promotedTasks.length} breaks`;
  return (
    <View style={layout.chipRow}>
      <Chip
        label={`Move ${subject} earlier`}
        background="surface"
        onPress={() => onApply({}, `Moved ${subject} earlier`)}
      />
    </View>
  );
}

/** The deficit exceeds the day's total when a timed recharge comes too late to cover it. */
export function describeDeficit({ energyDeficit, plannedEnergy }: Arrangement<Task>): string {
  return energyDeficit > -plannedEnergy
    ? `${energyDeficit} short before a later break`
    : `${energyDeficit} more than you have`;
}

/** Says why the day does not work as listed, and offers one-tap fixes. Renders nothing if it works. */
export function BudgetNotice({ currentEnergy, undoneTasks }: BudgetNoticeProps): ReactNode {
  const store = useAppStore();
  const date = useAppState((state) => state.selectedDate);
  const { runAction } = useSingleFlight();
  const arrangement = arrangeTasks(currentEnergy, undoneTasks);
  const isFeasible = arrangement.energyDeficit === 0;

  function applyFix(fix: Omit<Plan, 'date'>, undoText: string): void {
    runAction(() => applyPlan(store, { date, ...fix }, undoText));
  }

  const fixes = isFeasible ? (
    <ReorderFix promotedTasks={arrangement.promotedTasks} onApply={applyFix} />
  ) : (
    <OverloadFixes currentEnergy={currentEnergy} undoneTasks={undoneTasks} onApply={applyFix} />
  );

  if (currentEnergy < 0) {
    const advice = isFeasible ? 'The break on your list will help.' : 'Rest counts too.';
    return (
      <Notice
        style={styles.notice}
        band="low"
        icon="heart"
        title="Overload"
        detail={`You've already given ${-currentEnergy} more than you had. ${advice}`}
      >
        {fixes}
      </Notice>
    );
  }
  if (!isFeasible) {
    return (
      <Notice
        style={styles.notice}
        band="low"
        icon="alert-circle"
        title="Overload"
        detail={describeDeficit(arrangement)}
      >
        {fixes}
      </Notice>
    );
  }
  if (arrangement.promotedTasks.length === 0) return null;
  return (
    <Notice
      style={styles.notice}
      band="medium"
      icon="swap-vertical"
      title="Rest first"
      detail="Then it all fits"
    >
      {fixes}
    </Notice>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that two fixes share a line on a common phone.
  notice: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.sm },
  remainder: { padding: SPACING.xs },
});
