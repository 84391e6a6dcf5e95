export { RoutinesScreen as default } from '@/components/folders/RoutinesScreen';
