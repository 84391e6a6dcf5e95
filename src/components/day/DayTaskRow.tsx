import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { FLOATING_SHADOW, SPACING } from '@/constants/theme';
import { shiftDate } from '@/lib/dates';
import type { DateKey, Task } from '@/lib/model';
import { deleteTask, rescheduleTask, reorderTask, toggleTask } from '@/store/actions/taskActions';
import { useAppStore, useToday } from '@/store/hooks';
import type { StoreContext } from '@/store/state';

import type { DayRow } from './dayRows';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';
import { openTask } from '../shell/navigation';
import { TaskRow } from '../task/TaskRow';
import { IconButton } from '../ui/Button';
import { CardSegment, Divider } from '../ui/Card';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { useColors } from '../ui/theme';

function DashedLine(): ReactNode {
  return (
    <View style={layout.fill}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={useColors().lowFill} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

function ZeroEnergyLine(): ReactNode {
  return (
    <View style={[layout.row, styles.zeroLine]}>
      <DashedLine />
      <Caption isBold color="lowText" style={layout.shrink}>
        Energy runs out here
      </Caption>
      <DashedLine />
    </View>
  );
}

function listSwipeActions(store: StoreContext, task: Task, today: DateKey): SwipeAction[] {
  function handleDelete(): void {
    void deleteTask(store, task);
  }
  if (task.routineId !== null)
    return [{ label: 'Skip', icon: 'play-skip-forward-outline', onPress: handleDelete }];
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: handleDelete,
  };
  if (task.done || task.date < today) return [deleteAction];
  const rescheduleAction: SwipeAction = {
    label: task.date === today ? 'Tomorrow' : 'Next day',
    icon: 'arrow-forward',
    onPress: () => void rescheduleTask(store, task, shiftDate(task.date, 1)),
  };
  return [rescheduleAction, deleteAction];
}

interface DayTaskRowProps extends DayRow {
  isDragged: boolean;
  onDragStart: () => void;
}

export const DayTaskRow = memo(function DayTaskRow(props: DayTaskRowProps): ReactNode {
  const { task, reorderMode, previousTaskId, nextTaskId, secondNextTaskId, isDragged } = props;
  const store = useAppStore();
  const swipeActions = listSwipeActions(store, task, useToday());
  const moveUp = {
    label: 'Move up',
    isDisabled: !previousTaskId,
    onPress: () => reorderTask(store, task, previousTaskId),
  };
  const moveDown = {
    label: 'Move down',
    isDisabled: !nextTaskId,
    onPress: () => reorderTask(store, task, secondNextTaskId),
  };
  const moveActions = reorderMode === 'none' ? [] : [moveUp, moveDown].filter((action) => !action.isDisabled);
  const moveButtons = reorderMode === 'buttons' && (
    <>
      <IconButton {...moveUp} label={`Move up ${task.title}`} icon="arrow-up" variant="plain" />
      <IconButton {...moveDown} label={`Move down ${task.title}`} icon="arrow-down" variant="plain" />
    </>
  );

  return (
    <View collapsable={false} style={isDragged && [layout.topCorners, layout.bottomCorners, styles.dragged]}>
      <CardSegment isFirst={isDragged || !previousTaskId} isLast={isDragged || !nextTaskId}>
        {props.isFirstBelowZero ? <ZeroEnergyLine /> : previousTaskId && <Divider />}
        <SwipeableRow
          actions={swipeActions}
          renderContent={(isRevealed) => (
            <TaskRow
              isDisabled={isRevealed}
              task={task}
              note={props.note}
              noteColor={props.noteColor}
              caption={props.caption}
              isOverBudget={props.isOverBudget}
              trailing={moveButtons}
              accessibilityActions={[...swipeActions, ...moveActions]}
              onToggle={() => toggleTask(store, task)}
              onPress={() => openTask(task)}
              onLongPress={reorderMode === 'none' ? undefined : props.onDragStart}
            />
          )}
        />
      </CardSegment>
    </View>
  );
});

const styles = StyleSheet.create({
  zeroLine: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  dragged: { boxShadow: FLOATING_SHADOW, transform: [{ scale: 1.03 }] },
});
