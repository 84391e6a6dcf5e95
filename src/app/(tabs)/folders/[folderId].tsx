export { FolderScreen as default } from '@/components/folders/FolderScreen';
