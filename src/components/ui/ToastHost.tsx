import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { DARK_COLORS, FLOATING_SHADOW, LIGHT_COLORS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { undoAction } from '@/store/commit';
import { useAppState, useAppStore } from '@/store/hooks';
import type { ToastMessage } from '@/store/state';
import { dismissToast } from '@/store/toasts';

import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

const SHORT_VISIBILITY_MS = 4000;
const LONG_VISIBILITY_MS = 8000;

function ToastCard({ toast }: { toast: ToastMessage }): ReactNode {
  const store = useAppStore();
  const inverseColors = useColors() === LIGHT_COLORS ? DARK_COLORS : LIGHT_COLORS;
  return (
    <View style={layout.column}>
      <View role="status" style={[styles.card, { backgroundColor: inverseColors.surfaceVariant }]}>
        <Text variant="label" style={[styles.text, { color: inverseColors.text }]}>
          {toast.text}
        </Text>
        {toast.buildUndoChanges && (
          <Touchable onPress={() => undoAction(store, toast)} style={styles.action}>
            <Text variant="label" isBold style={{ color: inverseColors.accent }}>
              Undo
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<{ toast: ToastMessage }>) =>
    isVisible && <ToastCard toast={props.toast} />,
};

/** Shows `state.toast`. Only the focused screen mounts one, so a toast continues after a modal closes. */
export function ToastHost({ bottomOffset, isAtTop }: { bottomOffset: number; isAtTop: boolean }): ReactNode {
  const store = useAppStore();
  const toast = useAppState((state) => state.toast);
  const { top, bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const position = isAtTop || isKeyboardVisible ? 'top' : 'bottom';

  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return;
    }
    Toast.show({
      type: 'message',
      props: { toast },
      position,
      topOffset: top + SPACING.sm,
      bottomOffset: bottom + bottomOffset,
      visibilityTime: toast.buildUndoChanges || toast.isError ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
      onHide: () => dismissToast(store, toast),
    });
  }, [store, toast, position, top, bottom, bottomOffset]);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  return <Toast config={toastConfig} />;
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 18,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
