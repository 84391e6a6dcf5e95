import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { COMPACT_FONT_SCALE } from '@/constants/theme';
import type { DateKey } from '@/lib/model';
import { applyPlan } from '@/store/actions/taskActions';
import { useAppStore, useDateFormatter, useToday } from '@/store/hooks';

import { PlannerList } from './PlannerList';
import { PlannerNotice } from './PlannerNotice';
import { describeProposal } from './plannerText';
import { usePlanner } from './usePlanner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { ModalFooter, ModalHeader, ModalScreen } from '../ui/ModalScreen';
import { ScreenBody } from '../ui/Screen';
import { Caption } from '../ui/Text';
import { useModalExit } from '../ui/useModalExit';

export function PlannerScreen(): ReactNode {
  const store = useAppStore();
  const today = useToday();
  const { formatNearDate } = useDateFormatter();
  const planner = usePlanner();
  const { commitAndLeave } = useModalExit(false);
  const { date, input, proposal } = planner;
  const hasTasks = input.dayTasks.length + input.overdueTasks.length > 0;

  // There is nothing to plan on a past day, which this one becomes if the planner stays open overnight.
  const isPast = date < today;
  useEffect(() => {
    if (isPast) router.back();
  }, [isPast]);

  function formatDate(otherDate: DateKey): string {
    return otherDate === today ? 'today' : formatNearDate(otherDate, today);
  }

  return (
    <ModalScreen>
      <ModalHeader title={`What fits ${date === today ? '' : 'on '}${formatDate(date)}`} />
      {hasTasks ? (
        <>
          <PlannerList planner={planner} formatDate={formatDate} />
          {/* In the footer, a notice that appears on a toggle does not move the rows under the finger. */}
          <ModalFooter notes={<PlannerNotice planner={planner} />}>
            <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={layout.centeredText}>
              {describeProposal(proposal, formatDate)}
            </Caption>
            <Button
              label="Use this plan"
              onPress={() => commitAndLeave(() => applyPlan(store, proposal.plan, 'Plan in place'))}
            />
          </ModalFooter>
        </>
      ) : (
        <ScreenBody>
          <EmptyState
            illustration="moon"
            title="Nothing left to do"
            message="Whatever energy is left is yours to keep."
          >
            <Button label="Back to the day" variant="tonal" onPress={router.back} />
          </EmptyState>
        </ScreenBody>
      )}
    </ModalScreen>
  );
}
