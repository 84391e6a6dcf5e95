import type { Page } from '@playwright/test';

import {
  chooseImportFile,
  dragMouse,
  getQuickAddField,
  getTaskRow,
  openPreview,
  pressControl,
} from './preview';

type Step = (page: Page) => Promise<unknown>;

/** One screen in one state. The screenshots and the accessibility test both cover every scene. */
export interface Scene {
  name: string;
  address: string;
  steps: Step[];
}

function press(name: string, role?: Parameters<typeof pressControl>[2]): Step {
  return (page) => pressControl(page, name, role);
}

function selectTab(name: string): Step {
  return press(name, 'tab');
}

function fillField(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name }).fill(text);
}

function scrollTo(text: string | RegExp): Step {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function importFile(name: string): Step {
  return async (page) => {
    await chooseImportFile(page, `test/fixtures/${name}.json`);
    await page.getByText(/^(Import backup|This file isn't a valid backup)$/).waitFor();
  };
}

function injectFailure(method: 'failNextWrites' | 'failNextReads', count: number): Step {
  return (page) => page.evaluate(`previewDatabase.${method}(${count})`);
}

function stallDatabase(page: Page): Promise<unknown> {
  return page.evaluate('void (previewDatabase.execute = () => new Promise(() => {}))');
}

function createScene(name: string, address: string, ...steps: Step[]): Scene {
  return { name, address, steps };
}

const TYPICAL = '?sample=typical';
const OVERLOAD = '?sample=overload';
const CROWDED = '?sample=crowded';
const EXHAUSTED = '?sample=exhausted';
const FINISHED = '?sample=finished';
const openMenu = press('Day options');
const openPlanner = press('What fits?');
const editReport = press('Write project report,');
const editLunch = press('Lunch outside,');
const clearCompleted = [openMenu, press('Clear completed', 'menuitem')];

export const SCENES: Scene[] = [
  createScene('day-first-launch', ''),
  createScene('day-typical', TYPICAL),
  createScene('day-overload', OVERLOAD),
  createScene('day-rest-first', '?sample=dip'),
  createScene('day-exhausted', EXHAUSTED),
  createScene('day-recovered', '?sample=recovered'),
  createScene('day-nothing-fits', EXHAUSTED, press('Fits now', 'radio')),
  createScene('day-surplus', FINISHED),
  createScene('day-all-cleared', FINISHED, ...clearCompleted, press('Clear')),
  createScene('day-crowded', CROWDED),
  createScene('day-crowded-scrolled', CROWDED, scrollTo(/\(7\)$/)),
  createScene('day-past', TYPICAL, press('Previous day')),
  createScene('day-past-empty', '', press('Previous day')),
  createScene('day-future', TYPICAL, press('Next day')),
  createScene('day-menu', TYPICAL, openMenu),
  createScene('day-reorder', TYPICAL, openMenu, press('Reorder', 'menuitem')),
  createScene('day-clear-dialog', TYPICAL, ...clearCompleted),
  createScene('day-swipe', OVERLOAD, (page) => dragMouse(page, getTaskRow(page, 'Laundry'), -130)),
  createScene('day-undo-toast', OVERLOAD, press('Move Gym')),
  createScene('day-low-energy', TYPICAL, press('Energy', 'progressbar')),
  createScene('day-permission-banner', `${TYPICAL}&permission=denied`),
  createScene('day-quick-add', TYPICAL, (page) => getQuickAddField(page).fill('C'), press('−20', 'radio')),
  createScene('day-quick-add-too-long', TYPICAL, (page) => getQuickAddField(page).fill('Long '.repeat(30))),
  createScene('planner-overload', OVERLOAD, openPlanner),
  createScene('planner-earlier', OVERLOAD, openPlanner, scrollTo('From earlier days')),
  createScene('planner-over-budget', OVERLOAD, openPlanner, press('Gym session', 'checkbox')),
  createScene('planner-destination', OVERLOAD, openPlanner, press('Gym session, .*moves')),
  createScene('planner-everything-fits', '?sample=dip', openPlanner),
  createScene(
    'planner-nothing-fits',
    '?sample=dip',
    press('Energy', 'progressbar'),
    press('Set to'),
    openPlanner,
  ),
  createScene('planner-nothing-left', FINISHED, openPlanner),
  createScene('planner-crowded', CROWDED, openPlanner),
  createScene('editor-new', '', press('New task')),
  createScene('editor-invalid', '', press('New task'), press('Save')),
  createScene('editor-task', TYPICAL, editReport),
  createScene('editor-task-scrolled', TYPICAL, editReport, scrollTo('Reminder')),
  createScene('editor-crowded', CROWDED, press('Phone the insurance.*(1),'), scrollTo('Repeat')),
  createScene('editor-date', TYPICAL, editReport, press('Date,')),
  createScene('editor-time', TYPICAL, editReport, press('Time,')),
  createScene('editor-repeat', TYPICAL, editLunch, press('Repeat,')),
  createScene('editor-folder', CROWDED, press('New task'), press('Folder,')),
  createScene('editor-new-folder', TYPICAL, editReport, press('Folder,'), press('New folder')),
  createScene('editor-scope-dialog', TYPICAL, editLunch, press('More energy'), press('Save')),
  createScene('editor-delete-dialog', TYPICAL, editReport, press('Delete task')),
  createScene('editor-discard-dialog', TYPICAL, editReport, press('More energy'), press('Close')),
  createScene('editor-missing-task', 'task-editor?taskId=unknown'),
  createScene('alarm-offer-dialog', `${TYPICAL}&alarms=on`, editReport, press('Save')),
  createScene('calendar-empty', '', selectTab('Calendar')),
  createScene('calendar-typical', TYPICAL, selectTab('Calendar')),
  createScene(
    'calendar-six-rows',
    TYPICAL,
    selectTab('Calendar'),
    press('Previous month'),
    press('Previous month'),
  ),
  createScene('calendar-crowded', CROWDED, selectTab('Calendar'), scrollTo('Coming up')),
  createScene('stats-empty', '', selectTab('Stats')),
  createScene('stats-first-day', FINISHED, selectTab('Stats'), scrollTo('Tasks completed')),
  createScene('stats-typical', TYPICAL, selectTab('Stats')),
  createScene('stats-selected-day', TYPICAL, selectTab('Stats'), press('14 Jan')),
  createScene('stats-insights', TYPICAL, selectTab('Stats'), scrollTo('What shapes your routine')),
  createScene('stats-crowded', `${CROWDED}&seed=4`, selectTab('Stats'), scrollTo('What shapes your routine')),
  createScene('folders-empty', '', selectTab('Folders')),
  createScene('folders-crowded', CROWDED, selectTab('Folders')),
  createScene('folder-empty', '', selectTab('Folders'), press('Work,')),
  createScene('folder-typical', TYPICAL, selectTab('Folders'), press('Work,')),
  createScene('folder-crowded', CROWDED, selectTab('Folders'), press('Paperwork')),
  createScene(
    'folder-editor-clash',
    '',
    selectTab('Folders'),
    press('New folder'),
    fillField('Name', 'work'),
  ),
  createScene('folder-editor-built-in', TYPICAL, selectTab('Folders'), press('Work,'), press('Edit folder')),
  createScene(
    'folder-delete-dialog',
    TYPICAL,
    selectTab('Folders'),
    press('Home,'),
    press('Edit folder'),
    press('Delete folder'),
  ),
  createScene('routines-empty', '', selectTab('Folders'), press('Routines')),
  createScene('routines-crowded', CROWDED, selectTab('Folders'), press('Routines')),
  createScene(
    'routine-stop-dialog',
    TYPICAL,
    selectTab('Folders'),
    press('Routines'),
    press('Commute'),
    press('Stop routine'),
  ),
  createScene('settings', `${TYPICAL}&alarms=on`, selectTab('Settings')),
  createScene('settings-import', TYPICAL, importFile('history-backup')),
  createScene(
    'settings-import-progress',
    '?fault=console',
    importFile('history-backup'),
    stallDatabase,
    press('Merge'),
  ),
  createScene('settings-import-refused', '', importFile('backups/refused/impossible-date')),
  createScene(
    'settings-delete-dialog',
    TYPICAL,
    selectTab('Settings'),
    press('Delete all data'),
    fillField('Type DELETE', 'delete'),
  ),
  createScene(
    'error-write',
    `${TYPICAL}&fault=console`,
    injectFailure('failNextWrites', 2),
    press('Commute', 'checkbox'),
    (page) => page.getByText(/Nothing was changed/).waitFor(),
  ),
  createScene('error-read', `${TYPICAL}&fault=console`, injectFailure('failNextReads', 1), press('Next day')),
  createScene('error-open', '?fault=open'),
  createScene('error-newer-database', '?fault=newer'),
  createScene('error-render', '?fault=render'),
];

/** Longer than the longest animation. */
const SETTLE_MS = 450;

export async function openScene(page: Page, { address, steps }: Scene, afterLoad?: Step): Promise<void> {
  await openPreview(page, address);
  await afterLoad?.(page);
  for (const step of steps) await step(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
}
