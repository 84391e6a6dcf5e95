import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import type { EnergyEffect, TaskTemplate } from '@/lib/model';
import { getTitleError, normalizeLine } from '@/lib/text';
import { selectDate } from '@/store/actions/dayActions';
import { addTask } from '@/store/actions/taskActions';
import { useAppState, useAppStore, useToday } from '@/store/hooks';

import { PresetChips, SuggestionChips } from './QuickAddOptions';
import type { QuickAddControl } from './useQuickAdd';
import { EnergyPill } from '../energy/EnergyPill';
import { openTaskEditor } from '../shell/navigation';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { FieldError, TextInput, type TextInputHandle } from '../ui/TextField';
import { useColors } from '../ui/theme';
import { useIsNarrow } from '../ui/useIsNarrow';

export function QuickAdd({ control, onAdded }: { control: QuickAddControl; onAdded: () => void }): ReactNode {
  const { isOpen, preset } = control;
  const store = useAppStore();
  const colors = useColors();
  const today = useToday();
  const date = useAppState((state) => state.selectedDate);
  const isNarrow = useIsNarrow();
  const inputRef = useRef<TextInputHandle>(null);
  const [text, setText] = useState('');
  const isBlank = normalizeLine(text) === '';
  const error = isBlank ? null : getTitleError(text);
  const hasTodayButton = !isOpen && date !== today;

  useEffect(() => {
    if (!isOpen) inputRef.current?.blur();
  }, [isOpen]);

  /** Clears the field at once for the next task, and restores its text, before any newer text, if the write fails. */
  async function submitTask(template: TaskTemplate): Promise<void> {
    inputRef.current?.focus();
    setText('');
    control.finishTask();
    if (await addTask(store, template)) {
      onAdded();
      return;
    }
    setText((newerText) => `${text} ${newerText}`.trim());
    control.selectPreset(preset);
  }

  function submitText(): void {
    if (!isBlank && error === null) void submitTask({ ...preset, title: text, folderId: null });
  }

  function changeText(newText: string): void {
    setText(newText);
    control.openPanel();
  }

  function selectPreset(selectedPreset: EnergyEffect): void {
    inputRef.current?.focus();
    control.selectPreset(selectedPreset);
  }

  function renderButton(): ReactNode {
    if (!isOpen)
      return (
        <IconButton icon="add" label="New task" variant="primary" onPress={() => openTaskEditor({ date })} />
      );
    if (isBlank)
      return (
        <IconButton
          icon="chevron-down"
          label="Close quick add"
          variant="tonal"
          onPress={control.closePanel}
        />
      );
    return <IconButton icon="arrow-up" label="Add task" variant="primary" onPress={submitText} />;
  }

  const fieldColors = isOpen
    ? { backgroundColor: colors.surfaceVariant, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.surface, boxShadow: FLOATING_SHADOW };

  return (
    <View
      collapsable={false}
      style={isOpen && [layout.topCorners, styles.panel, { backgroundColor: colors.surface }]}
    >
      <View style={layout.column}>
        {isOpen && <SuggestionChips query={text} onSelect={submitTask} />}
        <View style={[layout.row, styles.bar]}>
          {hasTodayButton && (
            <Button
              label="Today"
              variant="surface"
              icon={isNarrow ? undefined : 'today-outline'}
              maxFontScale={1}
              onPress={() => selectDate(store, today)}
            />
          )}
          <View style={[styles.field, fieldColors]}>
            <TextInput
              ref={inputRef}
              aria-label="Add a task"
              placeholder="Add a task"
              value={text}
              onChangeText={changeText}
              onFocus={control.openPanel}
              onSubmitEditing={submitText}
              blurOnSubmit={false}
              returnKeyType="done"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.input}
            />
            {!hasTodayButton && <EnergyPill {...preset} />}
          </View>
          {renderButton()}
        </View>
        <FieldError message={error} />
        {isOpen && <PresetChips preset={preset} onSelect={selectPreset} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, boxShadow: FLOATING_SHADOW },
  bar: { paddingTop: SPACING.xs, paddingBottom: 2 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    borderRadius: RADIUS.card + 2,
    borderWidth: 1.5,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
