import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { BAND_COLORS, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { createIndexes } from '@/lib/collections';
import { clampEnergy, getEnergyBand } from '@/lib/energy';

import { TIMING, useColors } from '../ui/theme';

const CELL_INDEXES = createIndexes(10);
const CELL_HEIGHT = 28;
const STRIPE_SPACING = 9;
const STRIPES_PATH = createIndexes(Math.ceil(MAX_CONTENT_WIDTH / STRIPE_SPACING))
  .map((index) => `M${index * STRIPE_SPACING} -2l-16 ${CELL_HEIGHT + 4}`)
  .join('');
/** Each cell is covered by a frame that overhangs it by this much, which cuts the fill into rounded segments. */
const FRAME_OVERHANG = 6;
const HALF_CELL_GAP = 1.5;

export interface EnergyLevels {
  currentEnergy: number;
  plannedEnergy: number;
}

function useWidthStyle(energy: number): AnimatedStyle<ViewStyle> {
  const percent = useSharedValue(clampEnergy(energy));
  useEffect(() => percent.set(withTiming(clampEnergy(energy), TIMING.meter)), [energy, percent]);
  return useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
}

function CellFrames({ isCompact }: { isCompact: boolean }): ReactNode {
  const frameStyle = { borderColor: useColors().surface, borderRadius: (isCompact ? 4 : 8) + FRAME_OVERHANG };
  return CELL_INDEXES.map((index) => (
    <View key={index} style={styles.cell}>
      <View style={[styles.cellFrame, frameStyle]} />
    </View>
  ));
}

/** The fill is the current energy. The part that the plan spends is hatched, and a planned gain is faint. */
export function Battery({
  currentEnergy,
  plannedEnergy,
  isCompact = false,
}: EnergyLevels & { isCompact?: boolean }): ReactNode {
  const colors = useColors();
  const fillColor = { backgroundColor: colors[BAND_COLORS[getEnergyBand(currentEnergy)].fill] };
  const outlineColor = currentEnergy <= 0 ? colors.lowFill : colors.divider;
  const gainWidth = useWidthStyle(Math.max(currentEnergy, plannedEnergy));
  const currentWidth = useWidthStyle(currentEnergy);
  const remainingWidth = useWidthStyle(Math.min(currentEnergy, plannedEnergy));

  return (
    <View aria-hidden style={styles.battery}>
      <View style={[styles.body, !isCompact && styles.outline, { borderColor: outlineColor }]}>
        <View
          style={[styles.track, isCompact && styles.compactTrack, { backgroundColor: colors.surfaceVariant }]}
        >
          <Animated.View collapsable={false} style={[styles.layer, styles.faint, fillColor, gainWidth]} />
          <Animated.View style={[styles.layer, fillColor, currentWidth]}>
            <Svg width={MAX_CONTENT_WIDTH} height={CELL_HEIGHT}>
              <Path d={STRIPES_PATH} stroke={colors.surface} strokeOpacity={0.5} strokeWidth={3.5} />
            </Svg>
          </Animated.View>
          <Animated.View collapsable={false} style={[styles.layer, fillColor, remainingWidth]} />
          <CellFrames isCompact={isCompact} />
        </View>
      </View>
      {!isCompact && <View style={[styles.terminal, { backgroundColor: outlineColor }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  battery: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  body: { flex: 1 },
  outline: { borderWidth: 2, borderRadius: 14, paddingVertical: 4, paddingHorizontal: 2.5 },
  track: { height: CELL_HEIGHT, flexDirection: 'row' },
  compactTrack: { height: 16 },
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  faint: { opacity: 0.3 },
  cell: { flex: 1, overflow: 'hidden' },
  cellFrame: {
    position: 'absolute',
    top: -FRAME_OVERHANG,
    bottom: -FRAME_OVERHANG,
    left: HALF_CELL_GAP - FRAME_OVERHANG,
    right: HALF_CELL_GAP - FRAME_OVERHANG,
    borderWidth: FRAME_OVERHANG,
  },
  terminal: { width: 4, height: 14, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
});
