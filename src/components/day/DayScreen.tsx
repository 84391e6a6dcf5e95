import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { getEndEnergy, listUndoneTasks, summarizeDay } from '@/lib/energy';
import { getTaskAdvice, isWithinBudget } from '@/lib/planning/taskAdvice';
import { shiftSelectedDate } from '@/store/actions/dayActions';
import { useAppState, useAppStore, useToday } from '@/store/hooks';

import { AllClearedState, AllDoneState, NoDrainWithinBudgetState, NoTasksState } from './DayEmptyStates';
import { DayHeader } from './DayHeader';
import { buildDayRows, type ReorderMode } from './dayRows';
import { DayTaskList } from './DayTaskList';
import { ListControls, type ListMode } from './ListControls';
import { LowEnergySheet } from './LowEnergySheet';
import { MeterCard } from './MeterCard';
import { PermissionBanner } from './PermissionBanner';
import { QuickAdd } from './QuickAdd';
import { useDayView } from './useDayView';
import { useQuickAdd } from './useQuickAdd';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { SwipePager } from '../ui/SwipePager';

const REORDER_MODES: Record<ListMode, ReorderMode> = {
  all: 'drag',
  withinBudget: 'none',
  reorder: 'buttons',
};

export function DayScreen(): ReactNode {
  const store = useAppStore();
  const today = useToday();
  const date = useAppState((state) => state.selectedDate);
  const dayTasks = useAppState((state) => state.dayTasks);
  const quickAdd = useQuickAdd();
  const isPast = date < today;
  const { listMode, isShowingCleared, setListMode, toggleCleared } = useDayView(date, isPast);
  const [isLowEnergyOpen, setIsLowEnergyOpen] = useState(false);

  const summary = summarizeDay(date, dayTasks, today);
  const { currentEnergy } = summary;
  // A past day shows only what happened, so nothing on it is left to plan.
  const undoneTasks = isPast ? [] : listUndoneTasks(dayTasks);
  const previewedTasks = quickAdd.previewedTask && !isPast ? [quickAdd.previewedTask] : [];
  const levels = {
    currentEnergy,
    plannedEnergy: getEndEnergy(currentEnergy, [...undoneTasks, ...previewedTasks]),
  };
  const listedTasks = dayTasks.filter((task) => isShowingCleared || !task.cleared);
  const tasksWithinBudget = undoneTasks.filter((task) => isWithinBudget(task, currentEnergy));
  const visibleTasks = listMode === 'withinBudget' ? tasksWithinBudget : listedTasks;
  const rows = buildDayRows(visibleTasks, getTaskAdvice(undoneTasks, currentEnergy), REORDER_MODES[listMode]);
  const openLowEnergy = date === today && currentEnergy > 0 ? () => setIsLowEnergyOpen(true) : undefined;

  function renderFooter(): ReactElement | null {
    if (dayTasks.length === 0) return <NoTasksState />;
    if (listedTasks.length === 0) return <AllClearedState onShowCleared={toggleCleared} />;
    if (listMode !== 'withinBudget') return null;
    if (undoneTasks.length === 0) return <AllDoneState />;
    const hasDrain = undoneTasks.some((task) => task.kind === 'drain');
    const hasDrainWithinBudget = tasksWithinBudget.some((task) => task.kind === 'drain');
    return hasDrain && !hasDrainWithinBudget ? (
      <NoDrainWithinBudgetState isBelowRows={rows.length > 0} />
    ) : null;
  }

  /** Returns false, so that the touch still reaches its target. */
  function closeQuickAddOnTouch(): boolean {
    quickAdd.closePanel();
    return false;
  }

  const header = (
    <DayHeader
      isShowingCleared={isShowingCleared}
      onToggleCleared={toggleCleared}
      onReorder={() => setListMode('reorder')}
      onLowEnergy={openLowEnergy}
    />
  );
  const listHeader = (
    <View>
      <MeterCard
        summary={summary}
        undoneTasks={undoneTasks}
        levels={levels}
        isPreviewing={previewedTasks.length > 0}
        onMeterPress={openLowEnergy}
      />
      <PermissionBanner />
      <ListControls
        mode={listMode}
        hasFilter={!isPast && listedTasks.length > 0}
        listedCount={listedTasks.length}
        withinBudgetCount={tasksWithinBudget.length}
        onModeChange={setListMode}
      />
    </View>
  );

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.fill}>
        <View style={layout.fill} onStartShouldSetResponderCapture={closeQuickAddOnTouch}>
          <SwipePager
            pageKey={date}
            onSwipe={(step) => void shiftSelectedDate(store, step)}
            header={header}
            style={layout.fill}
          >
            <DayTaskList
              isFollowingEnd={quickAdd.hasJustAdded}
              rows={rows}
              header={listHeader}
              footer={renderFooter()}
              levels={levels}
            />
          </SwipePager>
        </View>
        <QuickAdd control={quickAdd} onAdded={() => setListMode('all')} />
      </KeyboardAvoidingView>
      {isLowEnergyOpen && (
        <LowEnergySheet currentEnergy={currentEnergy} onClose={() => setIsLowEnergyOpen(false)} />
      )}
    </Screen>
  );
}
