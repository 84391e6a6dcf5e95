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
  isDisabled?: boolean;
  trailing?: ReactNode;
  /** The screen reader equivalents of the row's gestures. */
  accessibilityActions?: RowAction[];
  onToggle: () => void;
  onPress: () => void;
  onLongPress?: () => void;
}

/** The content is in reading order, title, energy, details and caption, which the row's accessible name repeats. */
function RowContent({
  task,
  caption,
  isOverBudget,
  details,
}: RowAnnotation & { task: Task; details: ReactNode }): ReactNode {
  const title = (
    <Text
      color={task.done ? 'textSecondary' : 'text'}

      style={[layout.fill, task.done && styles.doneTitle]}
    >
      {task.title}
    </Text>
  );
  const pill = (
    <EnergyPill kind={task.kind} energy={task.energy} isDone={task.done} isOverBudget={isOverBudget} />
  );
  const captionText = caption && <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{caption}</Caption>;
  return (
    <>
      <View style={[layout.row, !!details && styles.firstLine]}>
        {title}
        <View style={styles.energy}>
          {pill}
          {!details && captionText}
        </View>
      </View>
      {details && (
        <View style={styles.secondLine}>
          {details}
          {captionText}
        </View>
      )}
    </>
  );
}

export function TaskRow(props: TaskRowProps): ReactNode {
  const { task, isSelected, noteColor, caption, accessibilityActions = [] } = props;
  const { formatTime } = useDateFormatter();
  const folder = useFolder(props.isFolderHidden ? null : task.folderId);
  const timeText = task.time && formatTime(task.time);
  const hasReminder = task.reminderOffsetMin !== null;
  const isRepeating = task.routineId !== null;
  // The repeat icon is too small to stand alone on its line.
  const isIconAlone = isRepeating && !timeText && !folder && !props.note;
  const note = isIconAlone ? 'Repeats' : props.note;
  const labelParts = [
    task.title,
    formatSignedEnergy(task),
    timeText,
    folder?.name,
    note,
    caption,
    hasReminder && 'reminder',
    isRepeating && !isIconAlone && 'repeats',
  ];
  const details = (timeText || folder || note) && (
    <TaskDetails
      timeText={timeText}
      folder={folder}
      hasReminder={hasReminder}
      isRepeating={isRepeating}
      note={note}
      noteColor={noteColor}
    />
  );

  return (
    <View style={styles.row}>
      <TaskCheckbox
        label={task.title}
        isChecked={isSelected ?? task.done}
        isSquare={isSelected !== undefined}
        isDisabled={props.isDisabled}
        onToggle={props.onToggle}
      />
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={accessibilityActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          accessibilityActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        disabled={props.isDisabled}
        onPress={props.onPress}
        onLongPress={props.onLongPress}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={[styles.body, !props.trailing && styles.endPadding]}
      >
        <RowContent task={task} caption={caption} isOverBudget={props.isOverBudget} details={details} />
      </Touchable>
      {props.trailing && <View style={styles.trailing}>{props.trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: { flex: 1, minHeight: 62, justifyContent: 'center', paddingVertical: SPACING.sm },
  firstLine: { alignItems: 'flex-end' },
  secondLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, marginTop: 2 },
  endPadding: { paddingRight: SPACING.lg },
  doneTitle: { textDecorationLine: 'line-through' },
  energy: { alignItems: 'flex-end', gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
