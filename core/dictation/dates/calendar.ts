import {
  dayOfMonthOf,
  firstOfMonth,
  lastOfMonth,
  mondayOf,
  plusDays,
  plusMonths,
  type Day,
} from '@/core/days';
import type { Edge, Length } from '../vocabulary/terms';

/** Finds a day from the day of the visit. */
export type Finder = (visit: Day) => Day;

export const SATURDAY = 5;

/** Holidays differ from place to place, so only weekends are skipped. */
function plusWorkingDays(start: Day, count: number, sign: number): Day {
  // Any seven days hold five working ones.
  const weeks = Math.max(0, Math.ceil(count / 5) - 1);
  let day = plusDays(start, sign * 7 * weeks);
  for (let left = count - 5 * weeks; left > 0;) {
    day = plusDays(day, sign);
    if (day < inWeekOf(day, SATURDAY)) left--;
  }
  return day;
}

export function plus(day: Day, { days, months, isWorking }: Length, sign = 1): Day {
  if (isWorking) return plusWorkingDays(day, Math.floor(days), sign);
  return plusDays(months ? plusMonths(day, sign * months) : day, sign * Math.floor(days));
}

/** That weekday in the Monday-to-Sunday week of `day`. */
export const inWeekOf = (day: Day, weekday: number): Day => plusDays(mondayOf(day), weekday);

export function weekdayAfter(day: Day, weekday: number): Day {
  const sameWeek = inWeekOf(day, weekday);
  return sameWeek > day ? sameWeek : plusDays(sameWeek, 7);
}

/** A day of a month, given the month's first day. Null when that month has no such day. */
export type DayOfMonth = (first: Day) => Day | null;

export const numbered =
  (number: number): DayOfMonth =>
  (first) =>
    number <= dayOfMonthOf(lastOfMonth(first)) ? plusDays(first, number - 1) : null;

export const edgeOfMonth = (edge: Edge): DayOfMonth =>
  edge === 'end' ? lastOfMonth : numbered(edge === 'start' ? 1 : 15);

/** "The second Friday". */
export const nthWeekday =
  (nth: number, weekday: number): DayOfMonth =>
  (first) => {
    const day = plusDays(weekdayAfter(plusDays(first, -1), weekday), 7 * (nth - 1));
    return day <= lastOfMonth(first) ? day : null;
  };

export const lastWeekday =
  (weekday: number): DayOfMonth =>
  (first) =>
    weekdayAfter(plusDays(lastOfMonth(first), -7), weekday);

export const firstWorkingDay: DayOfMonth = (first) => plusWorkingDays(plusDays(first, -1), 1, 1);
export const lastWorkingDay: DayOfMonth = (first) => plusWorkingDays(plusMonths(first, 1), 1, -1);

/** The months that a date may fall in: the first of them, and the step to the next, if any. */
export type Months = { first: Finder; step?: number };

export const anyMonth: Months = { first: firstOfMonth, step: 1 };

export const monthsAhead = (count: number): Months => ({
  first: (visit) => plusMonths(visit, count, 1),
});

/** A month by its number: in any year, or in the year that `year` finds from the visit's. */
export const namedMonth = (month: number, year?: (visitYear: number) => number): Months => ({
  first(visit) {
    const visitYear = Number(visit.slice(0, 4));
    return `${year?.(visitYear) ?? visitYear}-${String(month).padStart(2, '0')}-01`;
  },
  step: year ? undefined : 12,
});

/** A year of two digits that is further off than this was some other number. */
const MOST_YEARS_AHEAD = 10;

export function isNearYear(year: number, visit: Day): boolean {
  const ahead = year - Number(visit.slice(0, 4));
  return ahead >= 0 && ahead <= MOST_YEARS_AHEAD;
}

/** Any weekday meets any day of the month within this many months. */
const MOST_TRIES = 24;

/** The next such day to come. Null when there is none, as for February 30. */
export function findDay(visit: Day, { first, step }: Months, dayOf: DayOfMonth): Day | null {
  const start = first(visit);
  if (!step) return dayOf(start);
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const day = dayOf(plusMonths(start, tries * step));
    if (day && day > visit) return day;
  }
  return null;
}
