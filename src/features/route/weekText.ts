import { plusDays, toDate, type Day } from '@/core/days';
import type { Format } from '@/locales/format';

/** "Jan 4–10, 2027", or across two months "Mar 29 – Apr 4, 2027". Hermes has no `formatRange`. */
export function weekText(monday: Day, format: Format): string {
  const sunday = plusDays(monday, 6);
  const end = format.day(sunday, 'date');
  return monday.slice(0, 7) === sunday.slice(0, 7)
    ? end.replace(/\b\d\d?\b/, `${toDate(monday).getDate()}–$&`)
    : `${format.day(monday, 'short')} – ${end}`;
}
