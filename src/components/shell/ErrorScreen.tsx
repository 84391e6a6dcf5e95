import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { ThemeProvider } from '../ui/theme';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <EmptyState illustration="cloud" title={title} message={message}>
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

/** Replaces the root layout, so it brings its own theme. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <ErrorScreen
        title="Something went wrong"
        message="Leeway couldn't show this screen. Everything you saved is still on this phone."
        onRetry={retry}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
});
