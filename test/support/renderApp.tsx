import Slider from '@react-native-community/slider';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import type { ChangeSet } from '@/lib/changeSet';
import { ServicesContext } from '@/store/hooks';

import { NOW } from './builders';
import { createSeededServices } from './seededServices';
import type { FakeServices } from '../fakes/services';

type Name = string | RegExp;
type Role = Parameters<typeof screen.getByRole>[0];

interface AppOptions extends ChangeSet {
  /** The local date and time at launch. */
  now?: string;
  beforeLaunch?: (services: FakeServices) => void | Promise<void>;
}

/** Runs the pending promises, and the timers of the next `milliseconds`. */
export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // Effects that the first pass committed start their queries only now.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function launchApp(services: FakeServices) {
  function ServicesProvider({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('./src/app', { wrapper: ServicesProvider });
  await advanceTime();
}

/** Launches the real routes on real SQLite that holds the given rows. */
export async function renderApp({ now = NOW, beforeLaunch, ...rows }: AppOptions = {}) {
  jest.useRealTimers();
  const { services, repository } = await createSeededServices(rows);
  jest.useFakeTimers({ now: new Date(now) });
  await beforeLaunch?.(services);
  await launchApp(services);

  return {
    services,
    repository,
    async restartApp() {
      screen.unmount();
      await launchApp(services);
    },
    /** Returns from the background, at the local time `time` if given. */
    async resumeApp(time?: string) {
      if (time) jest.setSystemTime(new Date(time));
      act(() => services.system.enterForeground());
      await advanceTime();
    },
  };
}

export async function pressControl(name: Name, role: Role = 'button') {
  await userEvent.setup().press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function selectTab(name: string) {
  await pressControl(name, 'tab');
}

export async function toggleCheckbox(title: string) {
  await pressControl(title, 'checkbox');
}

export async function selectMenuOption(name: string) {
  await pressControl('Day options');
  await pressControl(name, 'menuitem');
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function quickAddTask(title: string) {
  await userEvent.setup().paste(screen.getByLabelText('Add a task'), title);
  fireEvent(screen.getByLabelText('Add a task'), 'submitEditing');
  await advanceTime();
}

export function moveSlider(label: string, value: number) {
  act(() =>
    within(screen.getByLabelText(label))
      .UNSAFE_getByType(Slider as never)
      .props.onValueChange(value),
  );
}

/** Creates a task for the selected day in the Task editor. A positive `signedEnergy` is a recharge. */
export async function createTaskInEditor(title: string, signedEnergy: number) {
  await pressControl('New task');
  fillField('Title', title);
  if (signedEnergy > 0) await pressControl(/Recharge/, 'radio');
  moveSlider('Energy amount', Math.abs(signedEnergy));
  await pressControl('Save');
}

export function getTaskRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, [−+]`) });
}

export async function openTaskRow(title: string) {
  await userEvent.setup().press(getTaskRow(title));
  await advanceTime();
}

/** Runs the accessibility action that stands for a swipe or a drag. */
export async function runRowAction(title: string, actionName: string) {
  fireEvent(getTaskRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function listVisibleTitles(): string[] {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

export function getMeter() {
  return screen.getByRole('progressbar', { name: 'Energy' });
}

export async function chooseBackupFile(services: FakeServices, bytes: Uint8Array) {
  services.backupFiles.setPickedBytes(bytes);
  await pressControl(/^Import$/);
}
