import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { getEnergyBand } from '@/lib/energy';
import type { Task } from '@/lib/model';
import { arrangeTasks, type Arrangement } from '@/lib/planning/feasibility';
import type { Plan } from '@/lib/planning/plan';
import { listRechargeOffers } from '@/lib/templates';
import { applyPlan } from '@/store/actions/taskActions';
import { useAppState, useAppStore } from '@/store/hooks';

import { OverloadFixes, RechargeChip, ReorderFix, type ApplyFix, type DayBudget } from './BudgetFixes';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { useSingleFlight } from '../ui/useSingleFlight';

/** For a day that went below 0 and has come back. It offers a recharge while the day would still end low. */
function RecoveryNotice({
  minEnergy,
  plannedEnergy,
  onApply,
}: {
  minEnergy: number;
  plannedEnergy: number;
  onApply: ApplyFix;
}): ReactNode {
  const [template] = listRechargeOffers(useAppState((state) => state.recentTemplates));
  return (
    <Notice
      style={styles.notice}
      band="medium"
      icon="heart"
      title="Go gently"
      detail={`You went ${-minEnergy} over earlier.`}
    >
      {template && getEnergyBand(plannedEnergy) === 'low' && (
        <View style={layout.chipRow}>
          <RechargeChip template={template} onApply={onApply} />
        </View>
      )}
    </Notice>
  );
}

/** The deficit exceeds the day's total when a timed recharge comes too late to cover it. */
export function describeDeficit({ energyDeficit, plannedEnergy }: Arrangement<Task>): string {
  return energyDeficit > -plannedEnergy
    ? `${energyDeficit} short before a later break`
    : `${energyDeficit} more than you have`;
}

/** Says why the day does not work as listed, and offers one-tap fixes. Renders nothing if it works. */
export function BudgetNotice({
  currentEnergy,
  minEnergy,
  undoneTasks,
}: DayBudget & { minEnergy: number }): ReactNode {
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
  if (arrangement.promotedTasks.length === 0) {
    return (
      minEnergy < 0 && (
        <RecoveryNotice minEnergy={minEnergy} plannedEnergy={arrangement.plannedEnergy} onApply={applyFix} />
      )
    );
  }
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
});
