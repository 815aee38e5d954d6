import type { Meanings, Sense, Term } from './lexicon';
import type { Vocabulary } from './vocabulary/terms';

// What a run of digits and marks can mean. "10-30-10" means none of these, and so stays a name.

const LONGEST_FIGURE = 30;
const WHOLE = /^\d+$/;
const DECIMAL = /^\d*[.,]?\d+$/;
const ONE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPS = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const FRACTION = /^(?:(\d+)-)?(\d{1,2})\/(\d{1,3})$/;
const RANGE = /^([\d.,]+)[-–]([\d.,]+)$/;
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)(?:\2(\d{4}|\d\d))?$/;
const GLYPHS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
};

function readDecimal(figure: string, { decimalMark }: Vocabulary): number | null {
  if (WHOLE.test(figure)) return Number(figure);
  const isDecimal = ONE_GROUP.exec(figure)?.[1] === decimalMark;
  const thousandsMark = isDecimal ? undefined : GROUPS.exec(figure)?.[1];
  const plain = thousandsMark ? figure.replaceAll(thousandsMark, '') : figure;
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : null;
}

function readFraction(figure: string): number | null {
  const [, whole = 0, above, below] = FRACTION.exec(GLYPHS[figure] ?? figure) ?? [];
  return Number(above) < Number(below) ? Number(whole) + Number(above) / Number(below) : null;
}

function readRange(figure: string, vocabulary: Vocabulary): Meanings['digitRange'] | null {
  const ends = RANGE.exec(figure)?.slice(1) ?? [];
  const [low, high] = ends.map((end) => readDecimal(end, vocabulary));
  return low && high && low < high ? [low, high] : null;
}

function readDate(figure: string, { monthFirst }: Vocabulary): Meanings['digitDate'] | null {
  const iso = YEAR_FIRST.exec(figure);
  if (iso) return { year: Number(iso[1]), month: Number(iso[3]), day: Number(iso[4]) };
  const [, first, mark, second, year] = YEAR_LAST.exec(figure) ?? [];
  if (mark !== '/' && year?.length !== 4) return null;
  const [a, b] = [Number(first), Number(second)];
  const [month, day] = (monthFirst ? a <= 12 : b > 12) ? [a, b] : [b, a];
  return { year: year ? Number(year.padStart(4, '20')) : undefined, month, day };
}

export function sensesOfFigure(figure: string, vocabulary: Vocabulary): Sense[] {
  if (figure.length > LONGEST_FIGURE) return [];
  const digits = readDecimal(figure, vocabulary);
  if (digits !== null) return [{ term: 'digits', value: digits, length: 1 }];
  const readings: [Term, unknown][] = [
    ['digitFraction', readFraction(figure)],
    ['digitRange', readRange(figure, vocabulary)],
    ['digitDate', readDate(figure, vocabulary)],
  ];
  return readings.flatMap(([term, value]) => (value ? { term, value, length: 1 } : []));
}
