import { useState } from 'react';

import type { DateKey } from '@/lib/model';

import type { ListMode } from './ListControls';

interface DayView {
  listMode: ListMode;
  isShowingCleared: boolean;
  setListMode: (listMode: ListMode) => void;
  toggleCleared: () => void;
}

/** How the list of `date` is displayed. It resets when `date` changes or becomes past. */
export function useDayView(date: DateKey, isPast: boolean): DayView {
  const defaultView = { date, isPast, listMode: 'all' as ListMode, isShowingCleared: false };
  const [view, setView] = useState(defaultView);
  if (view.date !== date || view.isPast !== isPast) setView(defaultView);
  return {
    listMode: view.listMode,
    isShowingCleared: view.isShowingCleared,
    setListMode: (listMode) => setView((previous) => ({ ...previous, listMode })),
    toggleCleared: () =>
      setView((previous) => ({ ...previous, isShowingCleared: !previous.isShowingCleared })),
  };
}
