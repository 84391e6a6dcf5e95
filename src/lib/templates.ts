import { compareStrings, groupBy } from './collections';
import type { TaskTemplate } from './model';
import { LOW_ENERGY_TITLE } from './taskChanges';
import { foldCase } from './text';

/** The most recent task with one exact title, and how often the user added that title. */
export interface TitleUsage extends TaskTemplate {
  useCount: number;
  /** Sorts by recency: the task's `date`, then its `createdAt`. */
  recencyKey: string;
}

export const STARTER_TEMPLATES: TaskTemplate[] = [
  { title: 'Focused work', kind: 'drain', energy: 30, folderId: null },
  { title: 'Groceries', kind: 'drain', energy: 20, folderId: null },
  { title: 'Walk', kind: 'recharge', energy: 20, folderId: null },
  { title: 'Nap', kind: 'recharge', energy: 25, folderId: null },
  { title: 'Water', kind: 'recharge', energy: 5, folderId: null },
];

const RECHARGE_OFFER_COUNT = 3;

function combineUsages(first: TitleUsage, second: TitleUsage): TitleUsage {
  const latestUsage = first.recencyKey > second.recencyKey ? first : second;
  return { ...latestUsage, useCount: first.useCount + second.useCount };
}

/** Returns one template per title, ignoring case, most frequent first. */
export function rankTemplates(usages: TitleUsage[]): TaskTemplate[] {
  const userUsages = usages.filter((usage) => usage.title !== LOW_ENERGY_TITLE);
  return [...groupBy(userUsages, (usage) => foldCase(usage.title)).values()]
    .map((group) => group.reduce(combineUsages))
    .sort(
      (first, second) =>
        second.useCount - first.useCount || compareStrings(second.recencyKey, first.recencyKey),
    )
    .map(({ title, kind, energy, folderId }) => ({ title, kind, energy, folderId }));
}

/** Appends the starters whose titles are not among `recentTemplates`. */
export function appendStarters(recentTemplates: TaskTemplate[]): TaskTemplate[] {
  const recentTitles = new Set(recentTemplates.map((template) => foldCase(template.title)));
  const starters = STARTER_TEMPLATES.filter((template) => !recentTitles.has(foldCase(template.title)));
  return [...recentTemplates, ...starters];
}

export function listRechargeOffers(recentTemplates: TaskTemplate[]): TaskTemplate[] {
  return appendStarters(recentTemplates)
    .filter((template) => template.kind === 'recharge')
    .slice(0, RECHARGE_OFFER_COUNT);
}

/** Moves the templates that are already among `undoneTasks` to the end. */
export function demoteListedTemplates(
  templates: TaskTemplate[],
  undoneTasks: TaskTemplate[],
): TaskTemplate[] {
  const listedTitles = new Set(undoneTasks.map((task) => foldCase(task.title)));
  const listedTemplates = templates.filter((template) => listedTitles.has(foldCase(template.title)));
  return [...templates.filter((template) => !listedTemplates.includes(template)), ...listedTemplates];
}

/** Returns the templates whose title contains `query`; those that start with it come first. */
export function filterTemplates(templates: TaskTemplate[], query: string): TaskTemplate[] {
  const foldedQuery = foldCase(query);
  const matches = templates.map((template) => ({
    template,
    matchIndex: foldCase(template.title).indexOf(foldedQuery),
  }));
  return [
    ...matches.filter(({ matchIndex }) => matchIndex === 0),
    ...matches.filter(({ matchIndex }) => matchIndex > 0),
  ].map(({ template }) => template);
}
