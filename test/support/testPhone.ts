import type { ChangeSet } from '@/lib/changeSet';
import { summarizeDays } from '@/lib/energy';
import type { DateKey } from '@/lib/model';
import { pickTaskFields } from '@/lib/taskChanges';
import type { EditScope, TaskDraft } from '@/lib/taskDraft';
import { checkImport, exportData, importData, type ImportMode } from '@/store/actions/backupActions';
import { saveDraft } from '@/store/actions/editorActions';
import { openAppStore } from '@/store/appStore';
import { startLifecycle } from '@/store/lifecycle';
import { queryEditorSubject } from '@/store/queries';

import { buildDraft, NOW, TODAY } from './builders';
import { createSeededServices } from './seededServices';

const stopFunctions = new Set<() => void>();

afterEach(() => {
  stopFunctions.forEach((stopLifecycle) => stopLifecycle());
  stopFunctions.clear();
});

/** The fakes and sql.js use only promises, so all started work has finished after one macrotask. */
export function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** The store on real SQLite, without screens, with notifications allowed and a clock that the test sets. */
export async function createTestPhone({ now = NOW, ...rows }: ChangeSet & { now?: string } = {}) {
  let currentTime = new Date(now);
  const clock = { getCurrentTime: () => currentTime, sleep: async () => undefined };
  const { services, repository, sqlJsDatabase } = await createSeededServices(rows, clock);
  services.scheduler.permission = 'granted';
  let stopLifecycle = () => {};

  async function launchStore() {
    stopLifecycle();
    const store = await openAppStore(services);
    stopLifecycle = startLifecycle(store);
    stopFunctions.add(stopLifecycle);
    await waitUntilIdle();
    return store;
  }

  const phone = {
    services,
    repository,
    sqlJsDatabase,
    store: await launchStore(),

    setTime(time: string | Date) {
      currentTime = new Date(time);
    },
    async restartApp(time?: string) {
      if (time) phone.setTime(time);
      phone.store = await launchStore();
    },
    async resumeApp(time?: string) {
      if (time) phone.setTime(time);
      services.system.enterForeground();
      await waitUntilIdle();
    },
    listTasks: (startDate: DateKey, endDate = startDate) => repository.listTasks({ startDate, endDate }),
    getFirstTask: async (date = TODAY) => (await phone.listTasks(date))[0],
    listDates: async (startDate: DateKey, endDate: DateKey) =>
      (await phone.listTasks(startDate, endDate)).map((task) => task.date),
    async listSummaries(startDate: DateKey, endDate: DateKey) {
      const tasks = await phone.listTasks(startDate, endDate);
      return summarizeDays({ startDate, endDate }, tasks, phone.store.getState().today);
    },
    async createTask(fields: Partial<TaskDraft>) {
      await saveDraft(phone.store, buildDraft(fields), { task: null, routine: null }, 'occurrence');
      await waitUntilIdle();
    },
    /** Opens the task at `index` of `date` as the editor does, and saves it with `changes`. */
    async editTask(date: DateKey, changes: Partial<TaskDraft>, scope: EditScope = 'occurrence', index = 0) {
      const task = (await phone.listTasks(date))[index];
      const context = { repository, today: phone.store.getState().today };
      const subject = await queryEditorSubject(context, date, task.id, task.routineId);
      const draft = { ...pickTaskFields(task), date, weekdays: subject.routine?.weekdays ?? [], ...changes };
      await saveDraft(phone.store, draft, subject, scope);
      await waitUntilIdle();
    },
    async exportFile() {
      await exportData(phone.store);
      await waitUntilIdle();
      return services.backupFiles.cachedFiles.at(-1)!.bytes;
    },
    async importFile(bytes: Uint8Array, mode: ImportMode) {
      services.backupFiles.setPickedBytes(bytes);
      const check = await checkImport(phone.store);
      if (!check || !('preview' in check))
        throw new Error(`bytes must be a valid backup, got ${JSON.stringify(check)}`);
      const isCommitted = await importData(phone.store, check.preview.backup, mode);
      await waitUntilIdle();
      return isCommitted;
    },
  };
  return phone;
}
