import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TASK_ENERGY, MIN_TASK_ENERGY } from '@/constants/limits';
import { COMPACT_FONT_SCALE, FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { TaskKind } from '@/lib/model';
import { formatSignedEnergy } from '@/lib/numberFormat';

import type { DraftProps } from './draftProps';
import { EnergySlider } from '../energy/EnergySlider';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const KINDS: { kind: TaskKind; label: string; icon: IconName }[] = [
  { kind: 'drain', label: 'Drain', icon: 'trending-down' },
  { kind: 'recharge', label: 'Recharge', icon: 'leaf-outline' },
];

function KindToggle({ draft, onChange }: DraftProps): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.raisedSurface, boxShadow: FLOATING_SHADOW };
  return (
    <View
      role="radiogroup"
      aria-label="Type"
      style={[styles.toggle, { backgroundColor: colors.surfaceVariant }]}
    >
      {KINDS.map(({ kind, label, icon }) => {
        const isSelected = kind === draft.kind;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange({ kind })}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Icon name={icon} size={18} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function EnergyCard({ draft, onChange, children }: PropsWithChildren<DraftProps>): ReactNode {
  return (
    <Card>
      <KindToggle draft={draft} onChange={onChange} />
      <EnergySlider
        label="Energy amount"
        value={draft.energy}
        valueText={formatSignedEnergy(draft)}
        color={draft.kind === 'recharge' ? 'highText' : 'text'}
        minValue={MIN_TASK_ENERGY}
        maxValue={MAX_TASK_ENERGY}
        onChange={(energy) => onChange({ energy })}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', borderRadius: RADIUS.card },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 20,
  },
});
