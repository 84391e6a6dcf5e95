import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { dropUntimedReminder } from '@/lib/taskChanges';
import { useDateFormatter, useFolder, useToday } from '@/store/hooks';

import { DateSheet } from './DateSheet';
import type { DraftProps, DraftSheetProps } from './draftProps';
import { FolderSheet } from './FolderSheet';
import { ReminderRow } from './ReminderRow';
import { RepeatSheet } from './RepeatSheet';
import { TimeSheet } from './TimeSheet';
import { FolderDot } from '../task/TaskDetails';
import { IconButton } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';

interface PickerRowProps extends DraftProps {
  icon: IconName;
  title: string;
  valueText: string;
  dotColor?: string;
  sheet: ComponentType<DraftSheetProps>;
  trailing?: ReactNode;
}

function PickerRow({
  icon,
  title,
  valueText,
  dotColor,
  sheet: PickerSheet,
  trailing,
  ...draftProps
}: PickerRowProps): ReactNode {
  const { surfaceVariant } = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const value = (
    <View style={[layout.row, styles.value, { backgroundColor: surfaceVariant }]}>
      {dotColor && <FolderDot color={dotColor} />}
      <Text variant="label" style={layout.shrink}>
        {valueText}
      </Text>
    </View>
  );
  return (
    <>
      <View style={styles.row}>
        <View style={layout.fill}>
          <ListRow
            aria-label={`${title}, ${valueText}`}
            icon={icon}
            title={title}
            value={value}
            trailing={null}
            onPress={openSheet}
          />
        </View>
        {trailing}
      </View>
      <Divider />
      {isOpen && <PickerSheet {...draftProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** `hasDate` is false for a routine that is edited without one of its days. */
export function ScheduleCard({ hasDate, ...draftProps }: DraftProps & { hasDate: boolean }): ReactNode {
  const { draft, onChange } = draftProps;
  const today = useToday();
  const { formatRelativeDate, formatTime, formatRepeat } = useDateFormatter();
  const folder = useFolder(draft.folderId);
  const removeTimeButton = draft.time && (
    <IconButton
      icon="close"
      label="Remove time"
      variant="plain"
      style={styles.removeButton}
      onPress={() => onChange(dropUntimedReminder({ ...draft, time: null }))}
    />
  );

  return (
    <Card isList>
      {hasDate && (
        <PickerRow
          {...draftProps}
          icon="calendar-outline"
          title="Date"
          valueText={formatRelativeDate(draft.date, today)}
          sheet={DateSheet}
        />
      )}
      <PickerRow
        {...draftProps}
        icon="time-outline"
        title="Time"
        valueText={draft.time ? formatTime(draft.time) : 'Any time'}
        sheet={TimeSheet}
        trailing={removeTimeButton}
      />
      <PickerRow
        {...draftProps}
        icon="repeat"
        title="Repeat"
        valueText={formatRepeat(draft.weekdays)}
        sheet={RepeatSheet}
      />
      <PickerRow
        {...draftProps}
        icon="folder-outline"
        title="Folder"
        valueText={folder?.name ?? 'No folder'}
        dotColor={folder?.color}
        sheet={FolderSheet}
      />
      <ReminderRow {...draftProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 7, borderRadius: 18 },
  removeButton: { marginLeft: -SPACING.lg, marginRight: SPACING.xs },
});
