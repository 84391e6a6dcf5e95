import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { TaskTemplate } from '@/lib/model';
import { appendStarters, listRechargeOffers } from '@/lib/templates';
import { addTask, describeAddition } from '@/store/actions/taskActions';
import { useAppState, useAppStore, useToday } from '@/store/hooks';

import { TemplateChips } from '../energy/TemplateChips';
import { openTaskEditor } from '../shell/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { useSingleFlight } from '../ui/useSingleFlight';

const TEMPLATE_COUNT = 5;

function useAddTemplate(): (template: TaskTemplate) => void {
  const store = useAppStore();
  const { runAction } = useSingleFlight();
  return (template) => runAction(() => addTask(store, template, describeAddition(template)));
}

export function NoTasksState(): ReactNode {
  const date = useAppState((state) => state.selectedDate);
  const recentTemplates = useAppState((state) => state.recentTemplates);
  const addTemplate = useAddTemplate();
  const isPast = date < useToday();
  return (
    <EmptyState
      illustration={isPast ? 'moon' : 'sunrise'}
      title="No tasks for this day"
      message={isPast ? 'You can still add what you did.' : 'Start with one thing, or tap an idea.'}
    >
      {!isPast && (
        <View style={[layout.chipRow, styles.templates]}>
          <TemplateChips
            templates={appendStarters(recentTemplates).slice(0, TEMPLATE_COUNT)}
            onSelect={addTemplate}
          />
        </View>
      )}
      <Button label="Add a task" icon="add" onPress={() => openTaskEditor({ date })} />
    </EmptyState>
  );
}

export function AllClearedState({ onShowCleared }: { onShowCleared: () => void }): ReactNode {
  return (
    <EmptyState
      illustration="moon"
      title="All done and cleared"
      message="Everything you finished still counts."
    >
      <Button label="Show cleared" variant="tonal" onPress={onShowCleared} />
    </EmptyState>
  );
}

export function AllDoneState(): ReactNode {
  return <EmptyState illustration="moon" title="All done" message="The rest of the day is yours." />;
}

/** `isBelowRows` is true when recharge tasks are listed above it. */
export function NoDrainWithinBudgetState({ isBelowRows }: { isBelowRows: boolean }): ReactNode {
  const recentTemplates = useAppState((state) => state.recentTemplates);
  const addTemplate = useAddTemplate();
  return (
    <Notice
      band="medium"
      icon="cafe"
      title="No draining task fits right now"
      detail="A break would make room."
      style={isBelowRows && styles.belowRows}
    >
      <View style={layout.chipRow}>
        <TemplateChips
          templates={listRechargeOffers(recentTemplates)}
          prefix="Add "
          background="surface"
          onSelect={addTemplate}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  templates: { alignSelf: 'stretch', justifyContent: 'center' },
  belowRows: { marginTop: SPACING.md },
});
