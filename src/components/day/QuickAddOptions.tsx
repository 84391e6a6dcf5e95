import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DEFAULT_TASK_ENERGY } from '@/constants/limits';
import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { listUndoneTasks } from '@/lib/energy';
import type { EnergyEffect, TaskTemplate } from '@/lib/model';
import { formatSignedEnergy } from '@/lib/numberFormat';
import { appendStarters, demoteListedTemplates, filterTemplates } from '@/lib/templates';
import { useAppState } from '@/store/hooks';

import { TemplateChips } from '../energy/TemplateChips';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';

const MAX_SUGGESTION_COUNT = 12;

export const DEFAULT_PRESET: EnergyEffect = { kind: 'drain', energy: DEFAULT_TASK_ENERGY };

const PRESETS: EnergyEffect[] = [
  { kind: 'drain', energy: 5 },
  DEFAULT_PRESET,
  { kind: 'drain', energy: 20 },
  { kind: 'drain', energy: 35 },
  { kind: 'recharge', energy: 10 },
  { kind: 'recharge', energy: 25 },
];

export function PresetChips({
  preset,
  onSelect,
}: {
  preset: EnergyEffect;
  onSelect: (preset: EnergyEffect) => void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label="Energy of the new task" style={styles.presets}>
      {PRESETS.map((option) => (
        <Chip
          key={formatSignedEnergy(option)}
          role="radio"
          label={formatSignedEnergy(option)}
          color={option.kind === 'recharge' ? 'highText' : 'text'}
          isSelected={option === preset}
          isCompact
          maxFontScale={COMPACT_FONT_SCALE}
          style={styles.preset}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

/** The user's most frequent tasks that match `query`, followed by the starters. */
export function SuggestionChips({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (template: TaskTemplate) => void;
}): ReactNode {
  const recentTemplates = useAppState((state) => state.recentTemplates);
  const dayTasks = useAppState((state) => state.dayTasks);
  const rankedTemplates = demoteListedTemplates(appendStarters(recentTemplates), listUndoneTasks(dayTasks));
  const templates = filterTemplates(rankedTemplates, query).slice(0, MAX_SUGGESTION_COUNT);
  if (templates.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.suggestions}
      contentContainerStyle={[layout.row, styles.suggestionsContent]}
    >
      <TemplateChips templates={templates} onSelect={onSelect} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', marginHorizontal: -3 },
  preset: { flex: 1, paddingHorizontal: 3 },
  suggestions: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  suggestionsContent: { paddingHorizontal: SPACING.lg },
});
