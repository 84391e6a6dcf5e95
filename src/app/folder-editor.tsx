export { FolderEditorScreen as default } from '@/components/folders/FolderEditorScreen';
