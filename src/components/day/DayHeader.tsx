import { useState, type ReactNode } from 'react';

import { getRelativeDayName } from '@/lib/dateFormatter';
import { getWeekday } from '@/lib/dates';
import { formatCount } from '@/lib/numberFormat';
import { shiftSelectedDate } from '@/store/actions/dayActions';
import { clearCompletedTasks, sortDayByTime } from '@/store/actions/taskActions';
import { useAppState, useAppStore, useDateFormatter, useToday } from '@/store/hooks';

import { IconButton } from '../ui/Button';
import { createCancelAction, Dialog } from '../ui/Dialog';
import { OptionsMenu, type MenuOption } from '../ui/OptionsMenu';
import { ScreenHeader } from '../ui/Screen';
import { useIsNarrow } from '../ui/useIsNarrow';

interface DayHeaderProps {
  isShowingCleared: boolean;
  onToggleCleared: () => void;
  onReorder: () => void;
  onLowEnergy: (() => void) | undefined;
}

function ClearCompletedDialog({ onClose }: { onClose: () => void }): ReactNode {
  const store = useAppStore();
  const date = useAppState((state) => state.selectedDate);
  const taskCount = useAppState(
    (state) => state.dayTasks.filter((task) => task.done && !task.cleared).length,
  );

  function clearTasks(): void {
    onClose();
    void clearCompletedTasks(store, date);
  }

  return (
    <Dialog
      title="Clear completed?"
      message={`This hides ${formatCount(taskCount, 'done task')} from the list. Your energy and stats stay the same.`}
      onDismiss={onClose}
      actions={[createCancelAction(onClose), { label: 'Clear', onPress: clearTasks }]}
    />
  );
}

export function DayHeader({
  isShowingCleared,
  onToggleCleared,
  onReorder,
  onLowEnergy,
}: DayHeaderProps): ReactNode {
  const store = useAppStore();
  const today = useToday();
  const { formatWeekday, formatDateWithWeekday, formatFullDate, formatShortDate } = useDateFormatter();
  const date = useAppState((state) => state.selectedDate);
  const canClear = useAppState((state) => state.dayTasks.some((task) => task.done && !task.cleared));
  const hasCleared = useAppState((state) => state.dayTasks.some((task) => task.cleared));
  const canReorder = useAppState((state) => state.dayTasks.length > 1);
  const canSort = useAppState((state) => state.dayTasks.some((task) => task.time !== null));
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const relativeName = getRelativeDayName(date, today);

  const shortWeekdayDate = `${formatWeekday(getWeekday(date), 'short')} ${formatShortDate(date)}`;
  const weekdayDate = useIsNarrow() ? shortWeekdayDate : formatDateWithWeekday(date, today);

  const options: MenuOption[] = [
    {
      label: 'Clear completed',
      icon: 'checkmark-done',
      isDisabled: !canClear,
      onPress: () => setIsConfirmingClear(true),
    },
    isShowingCleared
      ? { label: 'Hide cleared', icon: 'eye-off-outline', onPress: onToggleCleared }
      : { label: 'Show cleared', icon: 'eye-outline', isDisabled: !hasCleared, onPress: onToggleCleared },
    {
      label: 'Sort by time',
      icon: 'time-outline',
      isDisabled: !canSort,
      onPress: () => sortDayByTime(store, date),
    },
    { label: 'Reorder', icon: 'swap-vertical', isDisabled: !canReorder, onPress: onReorder },
    ...(onLowEnergy
      ? [{ label: 'I have less than this', icon: 'battery-half-outline' as const, onPress: onLowEnergy }]
      : []),
  ];

  return (
    <>
      <ScreenHeader
        title={relativeName ?? formatWeekday(getWeekday(date), 'long')}
        subtitle={relativeName ? weekdayDate : formatFullDate(date)}
      >
        <IconButton icon="chevron-back" label="Previous day" onPress={() => shiftSelectedDate(store, -1)} />
        <IconButton icon="chevron-forward" label="Next day" onPress={() => shiftSelectedDate(store, 1)} />
        <OptionsMenu label="Day options" options={options} />
      </ScreenHeader>
      {isConfirmingClear && <ClearCompletedDialog onClose={() => setIsConfirmingClear(false)} />}
    </>
  );
}
