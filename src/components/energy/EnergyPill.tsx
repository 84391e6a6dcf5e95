import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import type { EnergyEffect } from '@/lib/model';
import { formatSignedEnergy } from '@/lib/numberFormat';

import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';

interface EnergyPillProps extends EnergyEffect {
  isDone?: boolean;
  isOverBudget?: boolean;
}

function getPillColors({
  kind,
  isDone,
  isOverBudget,
}: EnergyPillProps): [background: ColorName, text: ColorName] {
  if (isDone) return ['surfaceVariant', 'textSecondary'];
  if (isOverBudget) return ['lowContainer', 'lowText'];
  return kind === 'recharge' ? ['highContainer', 'highText'] : ['surfaceVariant', 'text'];
}

export function EnergyPill(props: EnergyPillProps): ReactNode {
  const [background, text] = getPillColors(props);
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[background] }]}>
      <Text variant="label" isBold color={text} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatSignedEnergy(props)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 50,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
