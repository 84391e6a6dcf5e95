import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createCancelAction, Dialog } from './Dialog';

export interface ModalExit {
  /** Runs `commit`, and calls `leave` if it succeeds. Further calls do nothing unless it fails. */
  commitAndLeave: (commit: () => Promise<boolean>, leave?: () => void) => void;
  /** Asks before Close, Android's Back or an iOS swipe-down discards changes. The modal must render it. */
  discardDialog: ReactNode;
}

export function useModalExit(hasChanges: boolean): ModalExit {
  const navigation = useNavigation();
  const isCommitting = useRef(false);
  const isCommitted = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isCommitted.current) navigation.dispatch(data.action);
    else if (!isCommitting.current) setBlockedAction(data.action);
    Keyboard.dismiss();
  });

  function commitAndLeave(commit: () => Promise<boolean>, leave: () => void = router.back): void {
    if (isCommitting.current) return;
    isCommitting.current = true;
    void commit().then((isSuccess) => {
      isCommitted.current = isSuccess;
      isCommitting.current = isSuccess;
      if (isSuccess && navigation.isFocused()) leave();
    });
  }

  function keepEditing(): void {
    setBlockedAction(null);
  }

  const discardDialog = blockedAction && (
    <Dialog
      title="Discard your changes?"
      message="They haven't been saved yet."
      onDismiss={keepEditing}
      actions={[
        createCancelAction(keepEditing, 'Keep editing'),
        { label: 'Discard', variant: 'danger', onPress: () => navigation.dispatch(blockedAction) },
      ]}
    />
  );
  return { commitAndLeave, discardDialog };
}
