import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findRechargeFix } from '@/lib/planning/overloadFixes';
import { getSelectionDeficit } from '@/lib/planning/suggestion';
import { listRechargeOffers } from '@/lib/templates';
import { useAppState } from '@/store/hooks';

import type { Planner } from './usePlanner';
import { describeDeficit } from '../day/BudgetNotice';
import { TemplateChips } from '../energy/TemplateChips';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';

/** While the plan is over budget, the recharge that fixes it comes first. */
function RechargeOffers({ planner }: { planner: Planner }): ReactNode {
  const recentTemplates = useAppState((state) => state.recentTemplates);
  const { orderedTasks, energyDeficit } = planner.proposal.arrangement;
  const offers = listRechargeOffers(recentTemplates);
  const { template } = findRechargeFix(planner.input.currentEnergy, orderedTasks, recentTemplates);
  const otherOffers = offers.filter(({ title }) => title !== template.title);
  const templates = energyDeficit > 0 ? [template, ...otherOffers].slice(0, offers.length) : offers;
  return (
    <View style={layout.chipRow}>
      <TemplateChips
        templates={templates}
        prefix="Add "
        background="surface"
        onSelect={planner.addRecharge}
      />
    </View>
  );
}

export function PlannerNotice({ planner }: { planner: Planner }): ReactNode {
  const { input, choices, proposal } = planner;
  const { energyDeficit, plannedEnergy } = proposal.arrangement;
  const tasks = [...input.dayTasks, ...input.overdueTasks].filter(({ id }) => !choices.deletedIds.has(id));
  const drains = tasks.filter((task) => task.kind === 'drain');

  if (energyDeficit > 0) {
    return (
      <Notice
        band="low"
        icon="alert-circle"
        title="Over budget"
        detail={describeDeficit(proposal.arrangement)}
      >
        <RechargeOffers planner={planner} />
      </Notice>
    );
  }
  const hasNoDrainWithinBudget = drains.every(
    (task) => !choices.selectedIds.has(task.id) && getSelectionDeficit(input, choices.selectedIds, task) > 0,
  );
  if (drains.length > 0 && hasNoDrainWithinBudget) {
    return (
      <Notice
        band="medium"
        icon="cafe"
        title="Nothing fits right now"
        detail="That's okay. A break makes room."
      >
        <RechargeOffers planner={planner} />
      </Notice>
    );
  }
  if (plannedEnergy < input.reserveEnergy) {
    return (
      <Notice
        band="medium"
        icon="information-circle"
        title="Tight"
        detail={`${input.reserveEnergy - plannedEnergy} under your spare`}
      />
    );
  }
  if (tasks.length === 0 || tasks.some((task) => !choices.selectedIds.has(task.id))) return null;
  return <Notice band="high" icon="checkmark-circle" title="Everything fits" />;
}
