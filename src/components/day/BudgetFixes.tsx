import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Task, TaskTemplate } from '@/lib/model';
import { findRescheduleFix, findRechargeFix } from '@/lib/planning/overloadFixes';
import type { Plan } from '@/lib/planning/plan';
import { abbreviateTitle } from '@/lib/text';
import { describeAddition, describeMove } from '@/store/actions/taskActions';
import { useAppState, useDateFormatter, useToday } from '@/store/hooks';

import { TemplateChips } from '../energy/TemplateChips';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';

export type ApplyFix = (fix: Omit<Plan, 'date'>, undoText: string) => void;

export interface DayBudget {
  currentEnergy: number;
  undoneTasks: Task[];
}

export function RechargeChip({
  template,
  onApply,
}: {
  template: TaskTemplate;
  onApply: ApplyFix;
}): ReactNode {
  return (
    <TemplateChips
      templates={[template]}
      prefix="Add "
      background="surface"
      onSelect={() => onApply({ addedTemplates: [template] }, describeAddition(template))}
    />
  );
}

export function OverloadFixes({
  currentEnergy,
  undoneTasks,
  onApply,
}: DayBudget & { onApply: ApplyFix }): ReactNode {
  const today = useToday();
  const { formatNearDate } = useDateFormatter();
  const recentTemplates = useAppState((state) => state.recentTemplates);
  const upcomingDays = useAppState((state) => state.upcomingDays);
  const reserveEnergy = useAppState((state) => state.settings.reserveEnergy);
  const { template, remainingDeficit } = findRechargeFix(currentEnergy, undoneTasks, recentTemplates);
  const rescheduleFix = findRescheduleFix(currentEnergy, undoneTasks, upcomingDays, reserveEnergy);

  function renderRescheduleChip(): ReactNode {
    if (!rescheduleFix) return null;
    const { task, destination } = rescheduleFix;
    const title = abbreviateTitle(task.title);
    const undoText = describeMove(task, formatNearDate(destination.date, today));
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
        <RechargeChip template={template} onApply={onApply} />
        {renderRescheduleChip()}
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

export function ReorderFix({
  promotedTasks,
  onApply,
}: {
  promotedTasks: Task[];
  onApply: ApplyFix;
}): ReactNode {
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

const styles = StyleSheet.create({
  remainder: { padding: SPACING.xs },
});
