import { router, SplashScreen, Stack, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { selectReminderDate } from '@/store/actions/dayActions';
import { AppStoreContext, useAppStore } from '@/store/hooks';
import { startLifecycle } from '@/store/lifecycle';

import { ErrorScreen } from './ErrorScreen';
import { dismissToDay } from './navigation';
import { useStartup } from './useStartup';
import { layout } from '../ui/layout';
import { ThemeProvider } from '../ui/theme';

const MODAL_ROUTES = ['task-editor', 'folder-editor', 'planner'];

const STARTUP_ERRORS = {
  newerDatabase: {
    title: 'Leeway needs an update',
    message: 'Your tasks were saved by a newer version. Update the app to open them. Nothing was changed.',
  },
  openFailure: {
    title: "Couldn't open your tasks",
    message: 'Nothing was changed or deleted. Check that your phone has free space, then try again.',
  },
};

/** Opens the task's day when the user taps a notification. It has no view of its own. */
function ReminderTapHandler(): null {
  const store = useAppStore();
  const [rootSegment] = useSegments();
  const showDayScreen = useEffectEvent(() => {
    if (MODAL_ROUTES.includes(rootSegment)) dismissToDay();
    else router.navigate('/');
  });
  useEffect(
    () =>
      store.services.scheduler.addTapListener(async (taskId, target) => {
        await selectReminderDate(store, taskId, target);
        showDayScreen();
      }),
    [store],
  );
  return null;
}

function RootStack(): ReactNode {
  const store = useAppStore();
  useEffect(() => {
    SplashScreen.hide();
    return startLifecycle(store);
  }, [store]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
      ))}
    </Stack>
  );
}

function StartupGate(): ReactNode {
  const { startup, retryStartup } = useStartup();
  if (startup.status === 'loading') return null;
  if (startup.status !== 'ready')
    return <ErrorScreen {...STARTUP_ERRORS[startup.status]} onRetry={retryStartup} />;
  return (
    <AppStoreContext value={startup.store}>
      <RootStack />
      <ReminderTapHandler />
    </AppStoreContext>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider>
        <ThemeProvider>
          <StartupGate />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
