import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import type { DaySummary } from '@/lib/energy';
import type { Task } from '@/lib/model';
import { useToday } from '@/store/hooks';

import { BudgetNotice } from './BudgetNotice';
import type { EnergyLevels } from '../energy/Battery';
import { Meter, ProjectionCaption } from '../energy/Meter';
import { StatusLabel } from '../energy/StatusMark';
import { openPlanner } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { useIsNarrow } from '../ui/useIsNarrow';

/** The window width at which "100% energy left" and the button with its icon share a line. */
const MIN_WIDTH_FOR_ICON = 390;

interface MeterCardProps {
  summary: DaySummary;
  undoneTasks: Task[];
  levels: EnergyLevels;
  /** Whether `levels.plannedEnergy` includes the task in the quick-add field. */
  isPreviewing: boolean;
  onMeterPress: (() => void) | undefined;
}

function MeterCaption({ summary, levels, isPreviewing }: MeterCardProps): ReactNode {
  const today = useToday();
  if (isPreviewing)
    return <ProjectionCaption prefix="With this task you end at" plannedEnergy={levels.plannedEnergy} />;
  if (summary.date < today) return <StatusLabel status={summary.status} />;
  if (summary.taskCount === 0) return <Caption>Tasks drain it. Breaks recharge it.</Caption>;
  if (summary.doneCount === summary.taskCount) return <Caption>Nothing left to do</Caption>;
  return <ProjectionCaption prefix="Your plan ends at" plannedEnergy={levels.plannedEnergy} />;
}

export function MeterCard(props: MeterCardProps): ReactNode {
  const { summary, undoneTasks, levels, onMeterPress } = props;
  const isPast = summary.date < useToday();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_ICON);
  const plannerButton = !isPast && summary.taskCount > 0 && (
    <Button
      label="What fits?"
      icon={isNarrow ? undefined : 'flash'}
      maxFontScale={COMPACT_FONT_SCALE}
      onPress={openPlanner}
    />
  );
  return (
    <Card style={styles.card}>
      <View>
        <Meter {...levels} action={plannerButton} onPress={onMeterPress} />
        <View style={[layout.spreadRow, styles.captions]}>
          <MeterCaption {...props} />
          {summary.taskCount > 0 && (
            <Caption>
              {summary.doneCount} of {summary.taskCount} done
            </Caption>
          )}
        </View>
      </View>
      {!isPast && (
        <BudgetNotice
          currentEnergy={summary.currentEnergy}
          minEnergy={summary.minEnergy}
          undoneTasks={undoneTasks}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, gap: SPACING.md },
  captions: { marginTop: SPACING.xs },
});
