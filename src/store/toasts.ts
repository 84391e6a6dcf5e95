import type { StoreContext, ToastMessage } from './state';

/** Logs `error` and tells the user `text`. */
export function showError({ services, setState }: StoreContext, error: unknown, text: string): void {
  services.system.logError(error);
  setState({ toast: { text, isError: true } });
}

export function dismissToast({ getState, setState }: StoreContext, toast: ToastMessage): void {
  if (getState().toast === toast) setState({ toast: null });
}

export function dismissUndo({ getState, setState }: StoreContext): void {
  if (getState().toast?.buildUndoChanges) setState({ toast: null });
}
