import type { TaskDraft } from '@/lib/taskDraft';

export interface DraftProps {
  draft: TaskDraft;
  onChange: (changes: Partial<TaskDraft>) => void;
}

export interface DraftSheetProps extends DraftProps {
  onClose: () => void;
}
