import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import type { EditScope, TaskDraft } from '@/lib/taskDraft';
import { getNotesError, getTitleError } from '@/lib/text';
import { stopRoutine, saveDraft } from '@/store/actions/editorActions';
import { deleteTask } from '@/store/actions/taskActions';
import { useAppStore } from '@/store/hooks';
import type { EditorSubject } from '@/store/queries';

import { BudgetHint } from './BudgetHint';
import { DeleteDialog, ScopeDialog } from './EditorDialogs';
import { EnergyCard } from './EnergyCard';
import { ScheduleCard } from './ScheduleCard';
import { TextCard } from './TextCard';
import { dismissToDay } from '../shell/navigation';
import { Button, IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { ModalFooter, ModalHeader } from '../ui/ModalScreen';
import { useModalExit } from '../ui/useModalExit';

function getFormTitle({ task, routine }: EditorSubject): string {
  if (task) return 'Edit task';
  return routine ? 'Edit routine' : 'New task';
}

export function TaskForm({
  subject,
  initialDraft,
}: {
  subject: EditorSubject;
  initialDraft: TaskDraft;
}): ReactNode {
  const { task, routine } = subject;
  const store = useAppStore();
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [openDialog, setOpenDialog] = useState<'scope' | 'delete' | null>(null);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const { commitAndLeave, discardDialog } = useModalExit(hasChanges);

  const isRoutineOnly = routine !== null && task === null;
  const isNew = routine === null && task === null;
  const titleError = getTitleError(draft.title);
  const notesError = getNotesError(draft.notes);
  const draftProps = {
    draft,
    onChange: (changes: Partial<TaskDraft>) => setDraft((previous) => ({ ...previous, ...changes })),
  };

  function showDialog(dialog: 'scope' | 'delete'): void {
    Keyboard.dismiss();
    setOpenDialog(dialog);
  }

  function saveWithScope(scope: EditScope): void {
    setOpenDialog(null);
    commitAndLeave(() => saveDraft(store, draft, subject, scope), isRoutineOnly ? router.back : dismissToDay);
  }

  function deleteWithScope(scope: EditScope): void {
    setOpenDialog(null);
    if (scope === 'routine' && routine) commitAndLeave(() => stopRoutine(store, routine));
    else if (task) commitAndLeave(() => deleteTask(store, task));
  }

  function submitForm(): void {
    setHasTriedToSave(true);
    if (titleError || notesError) scrollRef.current?.scrollTo({ y: 0 });
    else if (isRoutineOnly && !hasChanges) router.back();
    else if (isRoutineOnly && draft.weekdays.length === 0) showDialog('delete');
    else if (task && routine && hasChanges) showDialog('scope');
    else saveWithScope(isRoutineOnly ? 'routine' : 'occurrence');
  }

  const hasNewWeekdays = draft.weekdays.join() !== initialDraft.weekdays.join();
  const scopeMessage = hasNewWeekdays
    ? 'The new repeat days need “From today on”. Past days and done tasks stay as they are.'
    : 'Change this day alone, or the routine too. Changing the routine keeps past days and done tasks as they are.';

  return (
    <>
      <ModalHeader title={getFormTitle(subject)}>
        {!isNew && (
          <IconButton
            icon={isRoutineOnly ? 'stop-circle-outline' : 'trash-outline'}
            label={isRoutineOnly ? 'Stop routine' : 'Delete task'}
            variant="plainDanger"
            onPress={() => showDialog('delete')}
          />
        )}
      </ModalHeader>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.scrollContent, layout.stack]}
      >
        <TextCard
          {...draftProps}
          isNew={isNew}
          titleError={hasTriedToSave || draft.title.trim() ? titleError : null}
          notesError={notesError}
        />
        <EnergyCard {...draftProps}>{!isRoutineOnly && <BudgetHint draft={draft} task={task} />}</EnergyCard>
        <ScheduleCard {...draftProps} hasDate={!isRoutineOnly} />
      </ScrollView>
      <ModalFooter>
        <Button label="Save" onPress={submitForm} />
      </ModalFooter>
      {openDialog === 'scope' && (
        <ScopeDialog
          title="This task repeats"
          message={scopeMessage}
          onConfirm={saveWithScope}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteDialog subject={subject} onConfirm={deleteWithScope} onClose={() => setOpenDialog(null)} />
      )}
      {discardDialog}
    </>
  );
}
