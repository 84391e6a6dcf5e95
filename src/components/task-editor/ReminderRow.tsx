import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { REMINDER_OFFSETS_MIN } from '@/constants/limits';
import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { requestPermissionOnce } from '@/store/actions/reminderActions';
import { useAppStore } from '@/store/hooks';

import type { DraftProps } from './draftProps';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { useColors } from '../ui/theme';

const DEFAULT_OFFSET_MIN = 15;

/** Only the drawing of a switch; the whole row is the control. */
function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.onTrack,
        isDisabled && layout.disabled,
        { backgroundColor: isOn ? colors.accent : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onAccent }]} />
    </View>
  );
}

function describeOffset(offsetMin: number): string {
  return offsetMin === 0 ? 'At time' : `${offsetMin} minutes before`;
}

export function ReminderRow({ draft: { time, reminderOffsetMin }, onChange }: DraftProps): ReactNode {
  const store = useAppStore();
  const isOn = reminderOffsetMin !== null;
  const isDisabled = time === null;
  const offsetText = isOn ? describeOffset(reminderOffsetMin) : undefined;

  function toggleReminder(): void {
    onChange({ reminderOffsetMin: isOn ? null : DEFAULT_OFFSET_MIN });
    if (!isOn) void requestPermissionOnce(store);
  }

  return (
    <View>
      <ListRow
        role="switch"
        aria-checked={isOn}
        icon="notifications-outline"
        title="Reminder"
        subtitle={isDisabled ? 'Set a time to get a reminder' : offsetText}
        disabled={isDisabled}
        trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />}
        onPress={toggleReminder}
      />
      {isOn && (
        <View role="radiogroup" aria-label="Remind me" style={[layout.chipRow, styles.offsets]}>
          {REMINDER_OFFSETS_MIN.map((offsetMin) => (
            <Chip
              key={offsetMin}
              role="radio"
              label={offsetMin === 0 ? describeOffset(0) : String(offsetMin)}
              aria-label={describeOffset(offsetMin)}
              isSelected={offsetMin === reminderOffsetMin}
              maxFontScale={COMPACT_FONT_SCALE}
              style={styles.offset}
              onPress={() => onChange({ reminderOffsetMin: offsetMin })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15 },
  onTrack: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  offsets: { columnGap: 2, paddingHorizontal: 6, paddingBottom: SPACING.sm },
  offset: { flexGrow: 1 },
});
