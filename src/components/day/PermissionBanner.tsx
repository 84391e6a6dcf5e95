import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import {
  canPromptForPermission,
  dismissPermissionBanner,
  openAppSettings,
  requestPermissionOnce,
} from '@/store/actions/reminderActions';
import { useAppState, useAppStore } from '@/store/hooks';
import type { AppState } from '@/store/state';

import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { useColors } from '../ui/theme';

function isBannerVisible(state: AppState): boolean {
  return (
    state.hasFutureReminder &&
    state.notificationPermission !== 'granted' &&
    !state.isPermissionBannerDismissed
  );
}

export function PermissionBanner(): ReactNode {
  const store = useAppStore();
  const { surface } = useColors();
  const canPrompt = useAppState(canPromptForPermission);
  if (!useAppState(isBannerVisible)) return null;
  return (
    <View style={[styles.banner, { backgroundColor: surface }]}>
      <View style={[layout.fill, layout.spreadRow]}>
        <View style={styles.texts}>
          <Text variant="label" isBold>
            Notifications are off
          </Text>
          <Caption>Reminders can’t reach you.</Caption>
        </View>
        <Chip
          label={canPrompt ? 'Allow' : 'Open settings'}
          background="accentContainer"
          color="accent"
          onPress={() => (canPrompt ? requestPermissionOnce(store) : openAppSettings(store))}
        />
      </View>
      <IconButton
        icon="close"
        label="Dismiss notifications banner"
        variant="plain"
        onPress={() => dismissPermissionBanner(store)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  texts: { flexShrink: 1, paddingVertical: SPACING.xs },
});
