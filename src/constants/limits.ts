export const FULL_ENERGY = 100;
export const MIN_TASK_ENERGY = 1;
export const MAX_TASK_ENERGY = 100;
export const DEFAULT_TASK_ENERGY = 10;

/** Text limits, in Unicode code points. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_FOLDER_NAME_LENGTH = 40;

export const ORDER_STEP = 1000;

export const RESERVE_ENERGY_OPTIONS = [0, 10, 20, 30] as const;
export const DESTINATION_DAY_COUNT = 7;
export const OVERDUE_DAY_COUNT = 30;
export const TEMPLATE_DAY_COUNT = 90;

export const REMINDER_OFFSETS_MIN = [0, 5, 15, 30, 60] as const;
/** iOS holds at most 64 pending notification requests. */
export const MAX_PENDING_REMINDER_COUNT = 60;

export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
