import type { ReactNode } from 'react';

import { dismissAlarmOffer, openAlarmSettings } from '@/store/actions/reminderActions';
import { useAppState, useAppStore } from '@/store/hooks';

import { createCancelAction, Dialog } from '../ui/Dialog';

export function AlarmOfferDialog(): ReactNode {
  const store = useAppStore();
  if (!useAppState((state) => state.isAlarmOfferVisible)) return null;
  return (
    <Dialog
      title="Get reminders on time"
      message="Android can deliver a reminder up to an hour late, unless you allow Leeway under “Alarms & reminders”."
      onDismiss={() => dismissAlarmOffer(store)}
      actions={[
        createCancelAction(() => dismissAlarmOffer(store), 'Not now'),
        { label: 'Alarms & reminders', onPress: () => openAlarmSettings(store) },
      ]}
    />
  );
}
