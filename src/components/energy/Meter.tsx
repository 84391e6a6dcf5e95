import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FULL_ENERGY } from '@/constants/limits';
import {
  BAND_COLORS,
  COMPACT_FONT_SCALE,
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  type ColorName,
} from '@/constants/theme';
import { clampEnergy, getEnergyBand } from '@/lib/energy';
import { formatPercent } from '@/lib/numberFormat';

import { Battery, type EnergyLevels } from './Battery';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { useIsNarrow } from '../ui/useIsNarrow';

/** The scroll offset at which the meter's number has left the screen, and `CompactMeter` takes over. */
export const COMPACT_METER_SCROLL_OFFSET = 72;

/** Describes the part of `currentEnergy` that the clamped percentage hides. */
function describeSurplusOrDeficit(currentEnergy: number): string | null {
  if (currentEnergy > FULL_ENERGY) return `+${currentEnergy - FULL_ENERGY} extra`;
  return currentEnergy < 0 ? `${-currentEnergy} over` : null;
}

/** A large percentage with a label on its baseline. */
export function PercentFigure({
  percent,
  color,
  children,
}: PropsWithChildren<{ percent: number; color: ColorName }>): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.figure}>
      <Text variant="display" color={color} style={isNarrow && styles.narrowNumber}>
        {percent}
        <Text
          variant="display"
          color={color}
          style={isNarrow ? styles.narrowPercentSign : styles.percentSign}
        >
          %
        </Text>
      </Text>
      {children}
    </View>
  );
}

interface MeterProps extends EnergyLevels {
  action?: ReactNode;
  onPress?: () => void;
}

export function Meter({ currentEnergy, plannedEnergy, action, onPress }: MeterProps): ReactNode {
  const isNarrow = useIsNarrow();
  const finalEnergy = clampEnergy(currentEnergy);
  const excess = describeSurplusOrDeficit(currentEnergy);
  const color = BAND_COLORS[getEnergyBand(currentEnergy)].text;
  return (
    <View>
      <View style={layout.row}>
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={layout.fill}>
          <PercentFigure percent={finalEnergy} color={color}>
            <Text variant="label" color={excess ? color : 'textSecondary'} style={styles.figureLabel}>
              {excess ?? (isNarrow ? 'left' : 'energy left')}
            </Text>
          </PercentFigure>
        </Pressable>
        {action}
      </View>
      <Pressable
        role="progressbar"
        aria-label="Energy"
        aria-valuemin={0}
        aria-valuemax={FULL_ENERGY}
        aria-valuenow={finalEnergy}
        aria-valuetext={excess ? `${finalEnergy}%, ${excess}` : `${finalEnergy}%`}
        accessibilityHint={onPress && 'Lets you say that you have less than this'}
        onPress={onPress}
        style={({ pressed }) => [styles.battery, pressed && onPress && layout.pressed]}
      >
        <Battery currentEnergy={currentEnergy} plannedEnergy={plannedEnergy} />
      </Pressable>
    </View>
  );
}

/** "Your plan ends at 30%", where `prefix` is all before the percentage. */
export function ProjectionCaption({
  prefix,
  plannedEnergy,
}: {
  prefix: string;
  plannedEnergy: number;
}): ReactNode {
  return (
    <Caption style={layout.shrink}>
      {`${prefix} `}
      <Caption isBold color={plannedEnergy < 0 ? 'lowText' : 'text'}>
        {formatPercent(plannedEnergy)}
      </Caption>
    </Caption>
  );
}

/** The meter on one line, above a scrolled list. Screen readers use the full meter, which stays in the list. */
export function CompactMeter({ currentEnergy, plannedEnergy }: EnergyLevels): ReactNode {
  const colors = useColors();
  const excess = describeSurplusOrDeficit(currentEnergy);
  const color = BAND_COLORS[getEnergyBand(currentEnergy)].text;
  return (
    <View aria-hidden style={styles.compactPosition}>
      <View style={[layout.column, { backgroundColor: colors.background }, layout.bottomCorners]}>
        <View style={[styles.compactCard, { backgroundColor: colors.surface }]}>
          <Text variant="heading" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatPercent(clampEnergy(currentEnergy))}
          </Text>
          {excess && (
            <Caption color={color} maxFontSizeMultiplier={1}>
              {excess}
            </Caption>
          )}
          <View style={layout.fill}>
            <Battery isCompact currentEnergy={currentEnergy} plannedEnergy={plannedEnergy} />
          </View>
          {plannedEnergy !== currentEnergy && (
            <Caption
              color={plannedEnergy < 0 ? 'lowText' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              ends at {formatPercent(plannedEnergy)}
            </Caption>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  narrowNumber: { fontSize: 32 },
  narrowPercentSign: { fontSize: 18 },
  percentSign: { fontSize: 24 },
  figureLabel: { fontSize: 14 },
  battery: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginTop: SPACING.xs },
  compactPosition: { position: 'absolute', top: 0, left: 0, right: 0 },
  compactCard: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
