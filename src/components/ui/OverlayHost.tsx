import { useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { retryRead } from '@/store/actions/dayActions';
import { useAppState, useAppStore } from '@/store/hooks';

import { Dialog } from './Dialog';
import { layout } from './layout';
import { OverlayCountContext } from './Overlay';
import { ToastHost } from './ToastHost';

function ReadErrorDialog(): ReactNode {
  const store = useAppStore();
  if (!useAppState((state) => state.hasReadError)) return null;
  return (
    <Dialog
      title="Couldn't load your tasks"
      message="They are still on this phone. Try again in a moment."
      actions={[{ label: 'Retry', onPress: () => retryRead(store) }]}
    />
  );
}

/**
 * Draws the sheets, dialogs and toasts of one root stack screen above its content.
 * `toastOffset` is the height of the controls at the bottom edge, without the inset.
 */
export function OverlayHost({
  toastOffset,
  children,
}: PropsWithChildren<{ toastOffset: number }>): ReactNode {
  const isFocused = useIsFocused();
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <View style={layout.fill}>
      <OverlayCountContext value={setOverlayCount}>
        <Portal.Host>
          {/* Keeps TalkBack inside an open overlay. The view must not be flattened, or hiding it remounts its children. */}
          <View aria-hidden={overlayCount > 0} collapsable={false} style={layout.fill}>
            {children}
          </View>
          {isFocused && <ReadErrorDialog />}
        </Portal.Host>
      </OverlayCountContext>
      {isFocused && <ToastHost bottomOffset={toastOffset} isAtTop={overlayCount > 0} />}
    </View>
  );
}
