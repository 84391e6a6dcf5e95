import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { DayStatus } from '@/lib/energy';

import { Caption } from '../ui/Text';
import { useColors } from '../ui/theme';

export const STATUS_LABELS: Record<DayStatus, string> = {
  perfect: 'Perfect',
  off: 'Off',
  overload: 'Overload',
  projected: 'Planned',
  empty: 'No tasks',
};

export const STATUS_COLORS: Record<DayStatus, ColorName> = {
  perfect: 'highFill',
  off: 'neutralFill',
  overload: 'lowFill',
  projected: 'outline',
  empty: 'divider',
};

/** Each status has its own shape, so that colour is not the only cue. */
export function StatusMark({ status }: { status: DayStatus }): ReactNode {
  const color = useColors()[STATUS_COLORS[status]];
  if (status === 'empty') return null;
  return (
    <View
      style={[styles[status], status === 'projected' ? { borderColor: color } : { backgroundColor: color }]}
    />
  );
}

export function StatusLabel({
  status,
  maxFontScale,
}: {
  status: DayStatus;
  maxFontScale?: number;
}): ReactNode {
  return (
    <View style={styles.label}>
      <StatusMark status={status} />
      <Caption maxFontSizeMultiplier={maxFontScale}>{STATUS_LABELS[status]}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  perfect: { width: 8, height: 8, borderRadius: 4 },
  off: { width: 8, height: 4, borderRadius: 2 },
  overload: { width: 8, height: 8, borderRadius: 1.5, transform: [{ rotate: '45deg' }] },
  projected: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
