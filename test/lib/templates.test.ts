import { demoteListedTemplates, filterTemplates, rankTemplates } from '@/lib/templates';

import { buildDrain, listTitles } from '../support/builders';

function buildUsage(title: string, useCount: number, recencyKey: string, energy = 10) {
  return { title, useCount, recencyKey, energy, kind: 'drain' as const, folderId: null };
}

test('titles that differ in case are one template with the latest energy', () => {
  const usages = [buildUsage('gym', 2, '1', 20), buildUsage('Email', 3, '2'), buildUsage('Gym', 2, '3', 45)];
  expect(rankTemplates(usages)).toMatchObject([{ title: 'Gym', energy: 45 }, { title: 'Email' }]);
});

test('the Low energy correction is never suggested', () => {
  expect(rankTemplates([buildUsage('Low energy', 9, '1')])).toEqual([]);
});

test('a task that is already on the day is suggested last', () => {
  const templates = ['Laundry', 'Walk'].map((title) => buildDrain(title, 10));
  expect(listTitles(demoteListedTemplates(templates, [buildDrain('laundry', 5)]))).toEqual([
    'Walk',
    'Laundry',
  ]);
});

test('titles that start with the query come before those that contain it', () => {
  const templates = ['Groceries', 'Walk', 'Call Mum'].map((title) => buildDrain(title, 10));
  expect(listTitles(filterTemplates(templates, 'c'))).toEqual(['Call Mum', 'Groceries']);
});
