import type { ReactNode } from 'react';

import type { EditScope } from '@/lib/taskDraft';
import { abbreviateTitle } from '@/lib/text';
import type { EditorSubject } from '@/store/queries';

import { createCancelAction, Dialog } from '../ui/Dialog';

interface ScopeDialogProps {
  title: string;
  message: string;
  onConfirm: (scope: EditScope) => void;
  onClose: () => void;
}

export function ScopeDialog({ title, message, onConfirm, onClose }: ScopeDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[
        { label: 'Only this day', variant: 'tonal', onPress: () => onConfirm('occurrence') },
        { label: 'From today on', variant: 'tonal', onPress: () => onConfirm('routine') },
        { label: 'Cancel', variant: 'plain', onPress: onClose },
      ]}
    />
  );
}

interface DeleteDialogProps extends Pick<ScopeDialogProps, 'onConfirm' | 'onClose'> {
  subject: EditorSubject;
}

export function DeleteDialog({
  subject: { task, routine },
  onConfirm,
  onClose,
}: DeleteDialogProps): ReactNode {
  const title = abbreviateTitle((task ?? routine)?.title ?? '');
  if (task && routine) {
    return (
      <ScopeDialog
        title={`Delete ${title}?`}
        message="It repeats. Remove it from this day, or stop it from today on. Stopping keeps past days and done tasks."
        onConfirm={onConfirm}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={routine ? `Stop ${title}?` : `Delete ${title}?`}
      message={
        routine
          ? "It won't repeat from today on. Past days and done tasks stay."
          : 'It will no longer count in your energy or stats.'
      }
      onDismiss={onClose}
      actions={[
        createCancelAction(onClose),
        {
          label: routine ? 'Stop' : 'Delete',
          variant: 'danger',
          onPress: () => onConfirm(routine ? 'routine' : 'occurrence'),
        },
      ]}
    />
  );
}
