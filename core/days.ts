import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day, `YYYY-MM-DD`. It is the same day in every time zone, and sorts as text. */
export type Day = string;

/** A moment, as ISO 8601 in UTC. It sorts as text. */
export type Instant = string;

export const DAY_MS = 86_400_000;

const pad = (value: number, length: number): string => String(value).padStart(length, '0');

/** Local noon of the day: no daylight-saving change can push it into a neighbouring day. */
export function toDate(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
}

export function toDay(date: Date): Day {
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

export const toInstant = (milliseconds: number): Instant => new Date(milliseconds).toISOString();

export const plusDays = (day: Day, count: number): Day => toDay(addDays(toDate(day), count));

/** Lands on `dayOfMonth`, or on the month's last day when the month is shorter. */
export function plusMonths(day: Day, count: number, dayOfMonth = dayOfMonthOf(day)): Day {
  const month = addMonths(toDate(day), count);
  return toDay(setDate(month, Math.min(dayOfMonth, getDaysInMonth(month))));
}

export const dayOfMonthOf = (day: Day): number => Number(day.slice(8));

export const mondayOf = (day: Day): Day => toDay(startOfISOWeek(toDate(day)));

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export const lastOfMonth = (day: Day): Day => toDay(endOfMonth(toDate(day)));
