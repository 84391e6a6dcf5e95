import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { listUndoneTasks, summarizeDay } from '@/lib/energy';
import type { DateKey, Settings, Task, TaskTemplate } from '@/lib/model';
import { buildProposal, type PlannerChoices, type Proposal } from '@/lib/planning/proposal';
import { suggestSelection, type PlannerInput } from '@/lib/planning/suggestion';
import { createTask, expandTemplate } from '@/lib/taskChanges';
import { updateSettings } from '@/store/commit';
import { useAppStore } from '@/store/hooks';

export interface Planner {
  date: DateKey;
  input: PlannerInput;
  choices: PlannerChoices;
  proposal: Proposal;
  toggleSelection: (task: Task) => void;
  toggleDeletion: (task: Task) => void;
  chooseDate: (task: Task, date: DateKey) => void;
  addRecharge: (template: TaskTemplate) => void;
  changePreferences: (changes: Partial<Preferences>) => void;
}

type Preferences = Pick<Settings, 'reserveEnergy' | 'plannerStrategy'>;

function toggleMember(ids: ReadonlySet<string>, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  return toggledIds;
}

/** Plans the selected day as it was when the planner opened. Only the preferences are written. */
export function usePlanner(): Planner {
  const store = useAppStore();
  const [{ selectedDate: date, today, dayTasks, overdueTasks, upcomingDays, settings }] = useState(
    store.getState,
  );
  const [now] = useState(store.services.clock.getCurrentTime);
  const [preferences, setPreferences] = useState<Preferences>(settings);
  const [addedTasks, setAddedTasks] = useState<Task[]>([]);
  // Null while the selection is the planner's own suggestion.
  const [manualIds, setManualIds] = useState<ReadonlySet<string> | null>(null);
  const [chosenDates, setChosenDates] = useState<ReadonlyMap<string, DateKey>>(new Map());
  const [deletedIds, setDeletedIds] = useState<ReadonlySet<string>>(new Set());

  const input: PlannerInput = {
    currentEnergy: summarizeDay(date, dayTasks, today).currentEnergy,
    dayTasks: [...listUndoneTasks(dayTasks), ...addedTasks],
    overdueTasks,
    reserveEnergy: preferences.reserveEnergy,
    strategy: preferences.plannerStrategy,
    now,
  };
  const selectedIds =
    manualIds ??
    suggestSelection({ ...input, overdueTasks: overdueTasks.filter(({ id }) => !deletedIds.has(id)) });
  const choices = { selectedIds, addedTasks, chosenDates, deletedIds };

  return {
    date,
    input,
    choices,
    proposal: buildProposal(date, input, upcomingDays, choices),

    toggleSelection(task) {
      setManualIds(toggleMember(selectedIds, task.id));
      if (deletedIds.has(task.id)) setDeletedIds(toggleMember(deletedIds, task.id));
    },
    toggleDeletion(task) {
      setManualIds(selectedIds);
      setDeletedIds(toggleMember(deletedIds, task.id));
    },
    chooseDate: (task, chosenDate) => setChosenDates(new Map(chosenDates).set(task.id, chosenDate)),

    addRecharge(template) {
      const context = { now: now.toISOString(), today, createId: store.services.createId };
      const task = createTask(expandTemplate(template), date, input.dayTasks, context);
      setAddedTasks([...addedTasks, task]);
      if (manualIds) setManualIds(toggleMember(manualIds, task.id));
    },

    changePreferences(changes) {
      if (shallow(preferences, { ...preferences, ...changes })) return;
      setPreferences({ ...preferences, ...changes });
      setManualIds(null);
      void updateSettings(store, changes);
    },
  };
}
