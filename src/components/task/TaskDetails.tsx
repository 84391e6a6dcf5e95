import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import type { Folder } from '@/lib/model';

import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Caption } from '../ui/Text';
import { useColors } from '../ui/theme';

export function FolderDot({ color, size = 8 }: { color: string; size?: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />;
}

function FolderTag({ folder }: { folder: Folder }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: useColors().surfaceVariant }]}>
      <FolderDot color={folder.color} />
      <Caption numberOfLines={1} style={layout.shrink}>
        {folder.name}
      </Caption>
    </View>
  );
}

interface TaskDetailsProps {
  timeText: string | null;
  folder: Folder | undefined;
  hasReminder: boolean;
  isRepeating: boolean;
  note?: string;
  noteColor?: ColorName;
}

/** The line below a task's title. */
export function TaskDetails({
  timeText,
  folder,
  hasReminder,
  isRepeating,
  note,
  noteColor,
}: TaskDetailsProps): ReactNode {
  return (
    <View style={styles.details}>
      {timeText && <Caption>{timeText}</Caption>}
      {folder && <FolderTag folder={folder} />}
      {hasReminder && <Icon name="notifications-outline" size={15} />}
      {isRepeating && <Icon name="repeat" size={16} />}
      {note && (
        <Caption color={noteColor ?? 'textSecondary'} style={layout.shrink}>
          {note}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
});
