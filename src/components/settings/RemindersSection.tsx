import type { ReactNode } from 'react';

import type { NotificationPermission } from '@/services/types';
import { canPromptForPermission, openAlarmSettings, openAppSettings } from '@/store/actions/reminderActions';
import { useAppState, useAppStore } from '@/store/hooks';

import { Card, Divider, SectionTitle } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function describePermission(permission: NotificationPermission | null, canPrompt: boolean): string {
  if (permission === null) return '';
  if (permission === 'granted') return 'Allowed';
  return canPrompt ? 'Not asked yet' : 'Off';
}

export function RemindersSection(): ReactNode {
  const store = useAppStore();
  const permission = useAppState((state) => state.notificationPermission);
  const canPrompt = useAppState(canPromptForPermission);
  const status = (
    <Text variant="label" isBold color="textSecondary">
      {describePermission(permission, canPrompt)}
    </Text>
  );
  return (
    <>
      <SectionTitle>Reminders</SectionTitle>
      <Card isList>
        <ListRow icon="notifications-outline" title="Notifications" value={status} />
        <Divider />
        <ListRow icon="open-outline" title="Open system settings" onPress={() => openAppSettings(store)} />
        {store.services.system.hasAlarmSettings && (
          <>
            <Divider />
            <ListRow
              icon="alarm-outline"
              title="Alarms & reminders"
              subtitle="Allow this so that reminders arrive on time"
              onPress={() => openAlarmSettings(store)}
            />
          </>
        )}
      </Card>
    </>
  );
}
