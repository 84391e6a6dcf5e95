import {
  createContext,
  use,
  useEffect,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

import { layout } from './layout';

export const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface OverlayProps extends PropsWithChildren {
  /** Called for the backdrop and Android's Back. Without it, neither closes the overlay. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The backdrop and keyboard handling of sheets and dialogs. An overlay is open while it is mounted. */
export function Overlay({ onDismiss, style, children }: OverlayProps): ReactNode {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.control)}
        exiting={FadeOut.duration(DURATION_MS.control)}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.fill}>
          <View style={layout.fill}>
            <Modal
              visible
              dismissable={onDismiss !== undefined}
              onDismiss={onDismiss}
              overlayAccessibilityLabel="Dismiss"
              style={style}
              contentContainerStyle={styles.content}
            >
              {children}
            </Modal>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, shadowOpacity: 0 },
});
