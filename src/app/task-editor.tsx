export { TaskEditorScreen as default } from '@/components/task-editor/TaskEditorScreen';
