import { countDaysBetween, DAYS_PER_WEEK, listWeekdays, shiftDate, toLocalDate } from './dates';
import type { DateKey, MonthKey, TimeOfDay, Weekday } from './model';
import { formatTimeOfDay } from './timeOfDay';

export interface LocaleSettings {
  languageTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

type NameWidth = 'long' | 'short';

export interface DateFormatter {
  locale: LocaleSettings;
  /** "21 January 2027" */
  formatFullDate: (date: DateKey) => string;
  /** "21 Jan" */
  formatShortDate: (date: DateKey) => string;
  /** "Thursday 21 January", with the year if it differs from that of `today`. */
  formatDateWithWeekday: (date: DateKey, today: DateKey) => string;
  /** "Friday" up to six days after `today`, otherwise a short date. */
  formatNearDate: (date: DateKey, today: DateKey, width?: NameWidth) => string;
  /** "Today", "Tomorrow" or "Yesterday", otherwise `formatNearDate`. */
  formatRelativeDate: (date: DateKey, today: DateKey) => string;
  formatMonth: (month: MonthKey, width: NameWidth) => string;
  formatWeekday: (weekday: Weekday, width: NameWidth) => string;
  /** "Never", "Every day", "Weekdays" or "Mon, Wed, Fri". */
  formatRepeat: (weekdays: Weekday[]) => string;
  formatTime: (time: TimeOfDay) => string;
}

const EVERY_DAY: Weekday[] = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY: Weekday[] = [1, 2, 3, 4, 5];
export const REPEAT_PRESETS = [
  { label: 'Never', weekdays: [] as Weekday[] },
  { label: 'Every day', weekdays: EVERY_DAY },
  { label: 'Weekdays', weekdays: MONDAY_TO_FRIDAY },
];

const REFERENCE_SUNDAY: DateKey = '2023-01-01';
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `weekdays` must be in ascending order. */
export function findRepeatPreset(weekdays: Weekday[]): (typeof REPEAT_PRESETS)[number] | undefined {
  return REPEAT_PRESETS.find((preset) => preset.weekdays.join() === weekdays.join());
}

export function getRelativeDayName(date: DateKey, today: DateKey): string | undefined {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
}

/** Constructs the `Intl.DateTimeFormat` once and on first use, because construction is slow on Hermes. */
function createFormat(languageTag: string, options: Intl.DateTimeFormatOptions): (date: DateKey) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (date) => {
    format ??= new Intl.DateTimeFormat(languageTag, { calendar: 'gregory', ...options });
    return format.format(toLocalDate(date));
  };
}

function isSameYear(first: DateKey, second: DateKey): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  const tag = locale.languageTag;
  const formatFullDate = createFormat(tag, { day: 'numeric', month: 'long', year: 'numeric' });
  const formatShortDate = createFormat(tag, { day: 'numeric', month: 'short' });
  const formatShortDateWithYear = createFormat(tag, { day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekdayDate = createFormat(tag, { weekday: 'long', day: 'numeric', month: 'long' });
  const formatWeekdayDateWithYear = createFormat(tag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const weekdayFormats = {
    long: createFormat(tag, { weekday: 'long' }),
    short: createFormat(tag, { weekday: 'short' }),
  };
  const monthFormats = {
    long: createFormat(tag, { month: 'long' }),
    short: createFormat(tag, { month: 'short' }),
  };

  function formatNearDate(date: DateKey, today: DateKey, width: NameWidth = 'long'): string {
    if (date >= today && countDaysBetween(today, date) < DAYS_PER_WEEK) return weekdayFormats[width](date);
    return isSameYear(date, today) ? formatShortDate(date) : formatShortDateWithYear(date);
  }

  function formatWeekday(weekday: Weekday, width: NameWidth): string {
    return weekdayFormats[width](shiftDate(REFERENCE_SUNDAY, weekday));
  }

  function formatRepeat(weekdays: Weekday[]): string {
    const preset = findRepeatPreset(weekdays);
    if (preset) return preset.label;
    return listWeekdays(locale.firstWeekday)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'short'))
      .join(', ');
  }

  return {
    locale,
    formatFullDate,
    formatShortDate,
    formatDateWithWeekday: (date, today) =>
      isSameYear(date, today) ? formatWeekdayDate(date) : formatWeekdayDateWithYear(date),
    formatNearDate,
    formatRelativeDate: (date, today) => getRelativeDayName(date, today) ?? formatNearDate(date, today),
    formatMonth: (month, width) => monthFormats[width](`${month}-01`),
    formatWeekday,
    formatRepeat,
    formatTime: (time) => formatTimeOfDay(time, locale.uses24HourClock),
  };
}
