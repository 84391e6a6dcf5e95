import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING, type ColorName } from '@/constants/theme';
import type { Task } from '@/lib/model';
import { formatSignedEnergy } from '@/lib/numberFormat';
import { useDateFormatter, useFolder } from '@/store/hooks';

import { TaskCheckbox } from './TaskCheckbox';
import { TaskDetails } from './TaskDetails';
import { EnergyPill } from '../energy/EnergyPill';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Less than this steals scrolls. */
const LONG_PRESS_DELAY_MS = 400;

export interface RowAction {
  label: string;
  onPress: () => void;
}

export interface RowAnnotation {
  note?: string;
  noteColor?: ColorName;
  /** The text below the energy value. */
  caption?: string;
  isOverBudget?: boolean;
}

interface TaskRowProps extends RowAnnotation {
  task: Task;
  /** When set, the checkbox shows this selection instead of `task.done`. */
  isSelected?: boolean;
  isFolderHidden?: boolean;
  trailing?: ReactNode;
  /** The screen reader equivalents of the row's gestures. */
  accessibilityActions?: RowAction[];
  onToggle: () => void;
  onPress: () => void;
  onLongPress?: () => void;
}

export function TaskRow(props: TaskRowProps): ReactNode {
  const { task, isSelected, note, caption, accessibilityActions = [] } = props;
  const { formatTime } = useDateFormatter();
  const folder = useFolder(props.isFolderHidden ? null : task.folderId);
  const timeText = task.time && formatTime(task.time);
  const hasReminder = task.reminderOffsetMin !== null;
  const isRepeating = task.routineId !== null;
  const labelParts = [
    task.title,
    `${formatSignedEnergy(task)} energy`,
    timeText,
    folder?.name,
    hasReminder && 'reminder',
    isRepeating && 'repeats',
    note,
    caption,
  ];

  return (
    <View style={styles.row}>
      <TaskCheckbox
        label={task.title}
        isChecked={isSelected ?? task.done}
        isSquare={isSelected !== undefined}
        onToggle={props.onToggle}
      />
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={accessibilityActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          accessibilityActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={props.onPress}
        onLongPress={props.onLongPress}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={[styles.body, !props.trailing && styles.endPadding]}
      >
        <View style={layout.fill}>
          <Text
            color={task.done ? 'textSecondary' : 'text'}
            numberOfLines={3}
            style={task.done && styles.doneTitle}
          >
            {task.title}
          </Text>
          <TaskDetails
            timeText={timeText}
            folder={folder}
            hasReminder={hasReminder}
            isRepeating={isRepeating}
            note={note}
            noteColor={props.noteColor}
          />
        </View>
        <View style={styles.energy}>
          <EnergyPill
            kind={task.kind}
            energy={task.energy}
            isDone={task.done}
            isOverBudget={props.isOverBudget}
          />
          {caption && <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{caption}</Caption>}
        </View>
      </Touchable>
      {props.trailing && <View style={styles.trailing}>{props.trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  endPadding: { paddingRight: SPACING.lg },
  doneTitle: { textDecorationLine: 'line-through' },
  energy: { alignItems: 'flex-end', gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
