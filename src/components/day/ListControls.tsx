import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useAppState } from '@/store/hooks';

import { openPlanner } from '../shell/navigation';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export type ListMode = 'all' | 'withinBudget' | 'reorder';

interface ListControlsProps {
  mode: ListMode;
  hasFilter: boolean;
  listedCount: number;
  withinBudgetCount: number;
  onModeChange: (mode: ListMode) => void;
}

function OverdueLink({ taskCount }: { taskCount: number }): ReactNode {
  return (
    <Touchable onPress={openPlanner} style={styles.link}>
      <Text variant="label" color="accent" style={styles.linkText}>
        {taskCount} from earlier
      </Text>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Touchable>
  );
}

/** The line between the meter and the list. Without content it is only the gap between them. */
export function ListControls({
  mode,
  hasFilter,
  listedCount,
  withinBudgetCount,
  onModeChange,
}: ListControlsProps): ReactNode {
  const overdueCount = useAppState((state) => state.overdueTasks.length);
  if (mode === 'reorder') {
    return (
      <View style={[layout.spreadRow, styles.controls]}>
        <Text variant="label" color="textSecondary" style={styles.hint}>
          Move with the arrows
        </Text>
        <Chip label="Done" isSelected onPress={() => onModeChange('all')} />
      </View>
    );
  }
  return (
    <View style={[layout.spreadRow, styles.controls]}>
      {hasFilter && (
        <View role="radiogroup" aria-label="Filter" style={[layout.chipRow, layout.shrink]}>
          <Chip
            role="radio"
            label={`All ${listedCount}`}
            background="surface"
            isSelected={mode === 'all'}
            onPress={() => onModeChange('all')}
          />
          <Chip
            role="radio"
            label={`Fits now ${withinBudgetCount}`}
            background="surface"
            isSelected={mode === 'withinBudget'}
            onPress={() => onModeChange('withinBudget')}
          />
        </View>
      )}
      {overdueCount > 0 && <OverdueLink taskCount={overdueCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: 6 },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: 'auto',
    paddingLeft: SPACING.xs,
  },
  linkText: { fontSize: 14 },
  hint: { paddingLeft: SPACING.xs },
});
