import { SplashScreen } from 'expo-router';

export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

/** Keeps the tabs below a modal that a link opened, so that it has a screen to close to. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();
