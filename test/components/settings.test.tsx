import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/services';
import { buildDrain, TODAY, TOMORROW } from '../support/builders';
import { readFixture } from '../support/fixtures';
import {
  advanceTime,
  chooseBackupFile,
  fillField,
  listVisibleTitles,
  openTaskRow,
  pressControl,
  renderApp,
  selectTab,
  toggleCheckbox,
} from '../support/renderApp';

const BANNER_TEXT = 'Notifications are off';

function buildReminderTask(time = '18:00', date = TODAY) {
  return buildDrain('Gym', 30, { date, time, reminderOffsetMin: 0 });
}

function denyPermission({ scheduler }: FakeServices) {
  scheduler.permission = 'denied';
}

async function saveTaskAgain() {
  await openTaskRow('Gym');
  await pressControl('Save');
}

describe('reminders', () => {
  const tomorrowTask = buildReminderTask('18:00', TOMORROW);
  const notification = {
    taskId: tomorrowTask.id,
    date: TOMORROW,
    routineId: null,
    triggerAt: new Date(),
    title: '',
    body: '',
  };

  test('permission is asked for the first reminder only', async () => {
    const { services } = await renderApp({ tasks: [buildDrain('Gym', 30, { time: '18:00' })] });
    await openTaskRow('Gym');

    for (let count = 0; count < 3; count += 1) await pressControl(/Reminder/, 'switch');

    expect(services.scheduler.promptCount).toBe(1);
  });

  test('Save says when the reminder time has passed', async () => {
    await renderApp({ tasks: [buildReminderTask('09:00')] });
    await saveTaskAgain();
    expect(screen.getByText('Reminder time has passed')).toBeOnTheScreen();
  });

  test('un-checking a task whose reminder has passed says nothing', async () => {
    await renderApp({ tasks: [buildDrain('Gym', 30, { time: '09:00', reminderOffsetMin: 0, done: true })] });
    await toggleCheckbox('Gym');
    expect(screen.queryByText('Reminder time has passed')).not.toBeOnTheScreen();
  });

  test('granting permission later removes the banner and schedules the reminder', async () => {
    const { services, resumeApp } = await renderApp({
      tasks: [buildReminderTask()],
      beforeLaunch: denyPermission,
    });
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();

    services.scheduler.permission = 'granted';
    await resumeApp();

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
    expect(services.scheduler.pending.size).toBe(1);
  });

  test('the banner can be dismissed', async () => {
    await renderApp({ tasks: [buildReminderTask()], beforeLaunch: denyPermission });
    await pressControl('Dismiss notifications banner');
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('the banner does not show without a future reminder', async () => {
    await renderApp({ tasks: [buildReminderTask('09:00')], beforeLaunch: denyPermission });
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('for a reminder that arrived before any prompt, the banner asks for permission', async () => {
    const { services } = await renderApp({ tasks: [buildReminderTask()] });
    await pressControl('Allow');
    expect(services.scheduler.pending.size).toBe(1);
  });

  test('Alarms & reminders is offered on the first save only', async () => {
    const { services } = await renderApp({
      tasks: [buildReminderTask()],
      beforeLaunch: ({ system }) => void (system.hasAlarmSettings = true),
    });
    await saveTaskAgain();
    await pressControl('Alarms & reminders');

    await saveTaskAgain();

    expect(services.system.openedPages).toEqual(['alarms']);
    expect(screen.queryByText('Get reminders on time')).not.toBeOnTheScreen();
  });

  test.each<[string, () => Promise<void>]>([
    ['another tab', () => selectTab('Settings')],
    ['an open editor', () => pressControl('New task')],
  ])("tapping a notification opens the task's day from %s", async (_, leaveDayScreen) => {
    const { services } = await renderApp({ tasks: [tomorrowTask] });
    await leaveDayScreen();

    act(() => services.scheduler.tap(notification));
    await advanceTime();

    expect(listVisibleTitles()).toEqual(['Gym']);
  });

  test("tapping a notification opens the task's day from a cold start", async () => {
    await renderApp({ tasks: [tomorrowTask], beforeLaunch: ({ scheduler }) => scheduler.tap(notification) });
    await advanceTime();
    expect(listVisibleTitles()).toEqual(['Gym']);
  });
});

describe('Settings', () => {
  async function renderSettings() {
    const app = await renderApp({ tasks: [buildDrain('Gym', 30)] });
    await selectTab('Settings');
    return app;
  }

  test('Export shows when it was last used', async () => {
    const { resumeApp } = await renderSettings();

    await pressControl(/^Export$/);
    await resumeApp('2027-02-02T09:00');

    expect(screen.getByText('Last exported 12 days ago')).toBeOnTheScreen();
  });

  test('the import sheet preselects Merge, and counts what each choice does', async () => {
    const { services } = await renderSettings();

    await chooseBackupFile(services, readFixture('backups/accepted/clean.json'));

    expect(screen.getByRole('radio', { name: 'Merge' })).toBeChecked();
    expect(screen.getByText('Adds 3 tasks, updates 0, deletes none. Adds 1 folder.')).toBeOnTheScreen();
    expect(
      screen.getByText("Deletes your 1 task. Restores 3 tasks and the backup's folders."),
    ).toBeOnTheScreen();
  });

  test('a refusal names its cause', async () => {
    const { services } = await renderSettings();
    await chooseBackupFile(services, readFixture('backups/refused/impossible-date.json'));
    expect(screen.getByText("Task 2 has a date that doesn't exist: 2027-02-30")).toBeOnTheScreen();
  });

  test('cancelling the file picker shows nothing', async () => {
    const { services } = await renderSettings();
    await pressControl(/^Import$/);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(services.system.loggedErrors).toEqual([]);
  });

  test('Delete all data needs DELETE typed, in any case', async () => {
    await renderSettings();
    await pressControl(/^Delete all data$/);

    fillField('Type DELETE to confirm', 'delet');
    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
    fillField('Type DELETE to confirm', 'delete');
    await pressControl('Delete all');

    expect(screen.getByText('0 tasks and 2 folders')).toBeOnTheScreen();
  });
});
