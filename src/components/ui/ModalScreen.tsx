import { router } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/store/hooks';
import { dismissUndo } from '@/store/toasts';

import { IconButton } from './Button';
import { layout } from './layout';
import { OverlayHost } from './OverlayHost';
import { Screen, ScreenHeader } from './Screen';
import { useColors } from './theme';

const TOAST_OFFSET = 112;
const MAX_NOTES_HEIGHT_RATIO = 0.28;

/** A panel at the bottom edge that holds the screen's primary action. `notes` scroll if they grow too tall. */
export function ModalFooter({ notes, children }: PropsWithChildren<{ notes?: ReactNode }>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { surface, divider } = useColors();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const maxHeight = useWindowDimensions().height * MAX_NOTES_HEIGHT_RATIO;
  const paddingBottom = SPACING.md + (isKeyboardVisible ? 0 : bottom);
  return (
    <View
      style={[
        layout.topCorners,
        styles.footer,
        { backgroundColor: surface, borderColor: divider, paddingBottom },
      ]}
    >
      <View style={[layout.column, styles.footerContent]}>
        {notes && <ScrollView style={[styles.notes, { maxHeight }]}>{notes}</ScrollView>}
        {children}
      </View>
    </View>
  );
}

export function ModalHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <ScreenHeader title={title} leading={<IconButton icon="close" label="Close" onPress={router.back} />}>
      {children}
    </ScreenHeader>
  );
}

/** A native modal covers the root view, so it needs its own insets, overlays and toasts. */
export function ModalScreen({ children }: PropsWithChildren): ReactNode {
  const store = useAppStore();
  // An Undo from the screen below would change the rows that this screen edits.
  useEffect(() => dismissUndo(store), [store]);
  return (
    <SafeAreaProvider>
      <OverlayHost toastOffset={TOAST_OFFSET}>
        <Screen>
          <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.fill}>
            {children}
          </KeyboardAvoidingView>
        </Screen>
      </OverlayHost>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: -1, marginBottom: -1, borderWidth: 1 },
  notes: { flexGrow: 0 },
  footerContent: { paddingTop: SPACING.md, gap: SPACING.sm },
});
