import type { Reminder } from '@/lib/reminders';
import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';

import type { FakeScheduler } from '../test/fakes/scheduler';

const POLL_INTERVAL_MS = 1000;

const bannerStyle: CSSProperties = {
  position: 'absolute',
  inset: '8px 8px auto',
  padding: '12px 16px',
  border: 0,
  borderRadius: 18,
  background: '#2B3345',
  color: '#FFFFFF',
  font: '15px/1.4 system-ui',
  textAlign: 'left',
  cursor: 'pointer',
};

/** Stands in for the system's notification banner. */
export function ReminderBanner({ scheduler }: { scheduler: FakeScheduler }): ReactNode {
  const [reminders, setReminders] = useState<Reminder[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      const dueReminders = scheduler.deliverDue();
      if (dueReminders.length > 0) setReminders((shownReminders) => [...shownReminders, ...dueReminders]);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scheduler]);

  const [reminder, ...laterReminders] = reminders;
  if (!reminder) return null;
  return (
    <button
      style={bannerStyle}
      onClick={() => {
        setReminders(laterReminders);
        scheduler.tap(reminder);
      }}
    >
      <strong>{reminder.title}</strong>
      <br />
      {reminder.body}
    </button>
  );
}
