import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { ChangeSet } from '@/lib/changeSet';

import { buildDrain, buildFolder, buildRoutine, TOMORROW, WORK_ID, YESTERDAY } from '../support/builders';
import {
  advanceTime,
  fillField,
  getTaskRow,
  listVisibleTitles,
  pressControl,
  renderApp,
  selectTab,
  toggleCheckbox,
} from '../support/renderApp';

async function renderFolders(rows: ChangeSet = {}) {
  const app = await renderApp(rows);
  await selectTab('Folders');
  return app;
}

async function renderWorkFolder(rows: ChangeSet = {}) {
  const app = await renderFolders(rows);
  await pressControl(/^Work,/);
  return app;
}

test('a new folder has its trimmed name and its colour', async () => {
  const { repository } = await renderFolders();
  await pressControl('New folder');

  fillField('Name', '  Study ');
  await pressControl('Orange', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Study, No tasks yet/ })).toBeOnTheScreen();
  expect((await repository.listFolders())[2]).toMatchObject({ name: 'Study', color: '#F0803C' });
});

test('a name that differs only in case shows an error at the field', async () => {
  await renderFolders({ folders: [buildFolder('Été')] });
  await pressControl('New folder');

  fillField('Name', 'été');
  await pressControl('Save');

  expect(screen.getByText('You already have a folder called Été.')).toBeOnTheScreen();
});

test('Work can be renamed', async () => {
  await renderWorkFolder();
  await pressControl('Edit folder');

  fillField('Name', 'Office');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Office' })).toBeOnTheScreen();
});

test('Work cannot be deleted while it holds a cleared task, and the editor says why', async () => {
  await renderWorkFolder({ tasks: [buildDrain('A', 5, { folderId: WORK_ID, done: true, cleared: true })] });

  await pressControl('Edit folder');

  expect(screen.getByText(/Work is built in and holds 1 task/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete folder')).not.toBeOnTheScreen();
});

test('an empty Work can be deleted, and does not come back', async () => {
  const { restartApp } = await renderWorkFolder();
  await pressControl('Edit folder');
  await pressControl('Delete folder');
  await pressControl('Delete');

  await restartApp();
  await selectTab('Folders');

  expect(screen.queryByText('Work')).not.toBeOnTheScreen();
});

test('a folder lists tasks to do first, then done ones, newest first', async () => {
  const tasks = [
    buildDrain('Old done', 5, { date: YESTERDAY, done: true }),
    buildDrain('Old', 5, { date: YESTERDAY }),
    buildDrain('New done', 5, { done: true }),
    buildDrain('New', 5, { date: TOMORROW }),
  ];
  await renderWorkFolder({ tasks: tasks.map((task) => ({ ...task, folderId: WORK_ID })) });
  expect(listVisibleTitles()).toEqual(['New', 'Old', 'New done', 'Old done']);
});

test('an occurrence that was left on a past day is not to do, and is listed last', async () => {
  const routine = buildRoutine({
    title: 'Stretch',
    folderId: WORK_ID,
    startDate: YESTERDAY,
    materializedThroughDate: '2027-01-19',
  });
  await renderFolders({
    routines: [routine],
    tasks: [buildDrain('Report', 5, { folderId: WORK_ID, done: true })],
  });

  await pressControl('Work, 1 to do · 1 done, 3 in all');

  expect(listVisibleTitles()).toEqual(['Stretch', 'Report', 'Stretch']);
});

test('a large folder loads one page, and the next at the end of the list', async () => {
  await renderWorkFolder({
    tasks: Array.from({ length: 500 }, () =>
      buildDrain('A', 1, { date: YESTERDAY, done: true, folderId: WORK_ID }),
    ),
  });
  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!;
  expect(getList().props.data).toHaveLength(30);

  fireEvent(getList(), 'endReached');
  await advanceTime();

  expect(getList().props.data).toHaveLength(60);
});

test('a task can be checked in its folder', async () => {
  await renderWorkFolder({ tasks: [buildDrain('Report', 30, { date: YESTERDAY, folderId: WORK_ID })] });
  await toggleCheckbox('Report');
  expect(screen.getByRole('heading', { name: 'Done · Yesterday' })).toBeOnTheScreen();
});

test('a task that is added from a folder belongs to it, and Save shows its day', async () => {
  await renderWorkFolder();
  await pressControl('New task');

  fillField('Title', 'Report');
  await pressControl('Save');

  expect(screen.getByRole('tab', { name: 'Day' })).toBeSelected();
  expect(getTaskRow('Report')).toHaveAccessibleName(/Work/);
});
