import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RESERVE_ENERGY_OPTIONS } from '@/constants/limits';
import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import type { PlannerStrategy } from '@/lib/model';
import { formatPercent } from '@/lib/numberFormat';

import type { Planner } from './usePlanner';
import { Meter, ProjectionCaption } from '../energy/Meter';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const STRATEGIES: { strategy: PlannerStrategy; label: string }[] = [
  { strategy: 'listOrder', label: 'My order' },
  { strategy: 'mostTasks', label: 'Most tasks' },
];

function getProjectionPrefix(selectedCount: number): string {
  if (selectedCount === 0) return 'With nothing picked you stay at';
  return selectedCount === 1 ? 'With this one you end at' : `With these ${selectedCount} you end at`;
}

/** The planner's meter and preferences. */
export function PlannerOverview({ planner }: { planner: Planner }): ReactNode {
  const { input, changePreferences } = planner;
  const { orderedTasks, plannedEnergy } = planner.proposal.arrangement;
  return (
    <View>
      <Card style={styles.card}>
        <Meter currentEnergy={input.currentEnergy} plannedEnergy={plannedEnergy} />
        <ProjectionCaption prefix={getProjectionPrefix(orderedTasks.length)} plannedEnergy={plannedEnergy} />
        <View style={layout.spreadRow}>
          <Text variant="label" isBold>
            Keep spare
          </Text>
          <View role="radiogroup" aria-label="Keep spare" style={[layout.chipRow, styles.reserves]}>
            {RESERVE_ENERGY_OPTIONS.map((reserveEnergy) => (
              <Chip
                key={reserveEnergy}
                role="radio"
                label={formatPercent(reserveEnergy)}
                maxFontScale={COMPACT_FONT_SCALE}
                isSelected={reserveEnergy === input.reserveEnergy}
                onPress={() => changePreferences({ reserveEnergy })}
              />
            ))}
          </View>
        </View>
      </Card>
      <View role="radiogroup" aria-label="Pick by" style={[layout.chipRow, styles.strategies]}>
        {STRATEGIES.map(({ strategy, label }) => (
          <Chip
            key={strategy}
            role="radio"
            label={label}
            background="surface"
            isSelected={strategy === input.strategy}
            onPress={() => changePreferences({ plannerStrategy: strategy })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, gap: SPACING.xs },
  reserves: { flexShrink: 1, columnGap: 3 },
  strategies: { paddingVertical: 6 },
});
