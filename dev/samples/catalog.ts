import { BUILT_IN_FOLDERS, FOLDER_COLORS } from '@/constants/folders';
import type { Folder, TaskFields } from '@/lib/model';

export const SAMPLE_CREATED_AT = '2016-01-01T08:00:00.000Z';

const WORK_ID = BUILT_IN_FOLDERS[0].id;
const HEALTH_ID = BUILT_IN_FOLDERS[1].id;
const HOME_ID = 'sample-folder-home';

export const SAMPLE_FOLDERS: Folder[] = [
  ...BUILT_IN_FOLDERS.map((folder) => ({ ...folder, isBuiltIn: true })),
  { id: HOME_ID, name: 'Home', color: FOLDER_COLORS[2].value, isBuiltIn: false },
  { id: 'sample-folder-study', name: 'Study', color: FOLDER_COLORS[4].value, isBuiltIn: false },
].map((folder) => ({ ...folder, createdAt: SAMPLE_CREATED_AT }));

function buildFields(
  title: string,
  signedEnergy: number,
  folderId: string | null,
  time: string | null = null,
): TaskFields {
  const kind = signedEnergy < 0 ? 'drain' : 'recharge';
  return { title, notes: '', kind, energy: Math.abs(signedEnergy), time, folderId, reminderOffsetMin: null };
}

export const CATALOG = {
  commute: buildFields('Commute', -15, WORK_ID, '08:00'),
  meeting: buildFields('Team meeting', -20, WORK_ID, '09:30'),
  report: buildFields('Write project report', -30, WORK_ID, '11:00'),
  lunch: buildFields('Lunch outside', 15, HEALTH_ID, '12:30'),
  workshop: buildFields('Client workshop', -25, WORK_ID, '14:00'),
  email: buildFields('Answer email', -10, WORK_ID),
  groceries: buildFields('Groceries', -20, HOME_ID),
  laundry: buildFields('Laundry', -10, HOME_ID),
  dinner: buildFields('Cook dinner', -15, HOME_ID),
  bank: buildFields('Call the bank', -20, null),
  landlord: buildFields('Reply to landlord', -5, null),
  gym: buildFields('Gym session', -45, HEALTH_ID),
  nap: buildFields('Short nap', 20, HEALTH_ID),
  walk: buildFields('Walk', 20, HEALTH_ID),
  tea: buildFields('Tea break', 10, null),
  reading: buildFields('Read a chapter', 10, null),
};
