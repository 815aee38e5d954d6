import { plusDays, type Day } from '@/core/days';
import type { Language } from '@/core/languages';
import { capitalize, capitalizeSentences } from '@/core/text';
import { siteText } from '@/features/places/labels';
import { amountText } from '@/features/purchases/amountText';
import { repeatLabel } from '@/features/tasks/repeats';
import type { Format } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type { Findings, ReportedVisit } from './reads';

/** A column's share of the page's width is in percent. */
export type Table = {
  kind: 'table';
  columns: { title: string; share: number }[];
  rows: string[][];
};

export type Block = { kind: 'text'; text: string } | { kind: 'list'; items: string[] } | Table;

/** All that the report says, in its reader's words. The renderers only lay it out. */
export type WeeklyReport = {
  language: Language;
  /** Without an extension. */
  fileName: string;
  title: string;
  author: string;
  subtitles: string[];
  /** Every visit of the week. */
  overview: Table;
  /** The confirmed ones. */
  visits: { farm: string; subtitle: string; sections: { title: string; block: Block }[] }[];
};

const { t } = i18n;

const present = (parts: (string | false | null)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

const table = (columns: [title: string, share: number][], rows: string[][]): Table => ({
  kind: 'table',
  columns: columns.map(([title, share]) => ({ title, share })),
  rows,
});

function sectionsOf(findings: Findings, format: Format): WeeklyReport['visits'][0]['sections'] {
  const { diagnosis, recommendations } = findings;
  const purchases = findings.purchases.map((item) => [
    capitalize(item.product),
    amountText(item, format),
    t(item.boughtAt ? 'buying.bought' : 'report.toBuy'),
  ]);
  const tasks = findings.tasks.map(({ title, dueDate, recurrence, status, reason }) => [
    capitalize(title),
    present(
      [format.day(dueDate, 'date'), recurrence !== 'none' && repeatLabel(recurrence, t)],
      '\n',
    ),
    present([t(`tasks.status.${status}`), reason], ': '),
  ]);
  const listing = (what: string, when: string, rows: string[][]): Table =>
    table(
      [
        [what, 48],
        [when, 26],
        [t('report.status'), 26],
      ],
      rows,
    );

  const blocks = {
    diagnosis: !!diagnosis && ({ kind: 'text', text: capitalizeSentences(diagnosis) } as const),
    recommendations:
      recommendations.length > 0 &&
      ({ kind: 'list', items: recommendations.map(capitalize) } as const),
    purchases: purchases.length > 0 && listing(t('report.product'), t('report.amount'), purchases),
    tasks: tasks.length > 0 && listing(t('tasks.task'), t('tasks.dueDate'), tasks),
  };
  return (Object.keys(blocks) as (keyof typeof blocks)[]).flatMap((name) =>
    blocks[name] ? { title: t(`visits.${name}`), block: blocks[name] } : [],
  );
}

function statusText({ status, rescheduledTo }: ReportedVisit, format: Format): string {
  const moved = rescheduledTo && t('route.movedTo', { day: format.day(rescheduledTo, 'short') });
  return present([t(`route.status.${status}`), moved], '\n');
}

/** "2 of 3 visits done". One that was moved or cancelled was not left undone. */
function progressText(visits: Pick<ReportedVisit, 'status'>[]): string {
  const count = (wanted: string): number => visits.filter(({ status }) => status === wanted).length;
  return t('route.progress', { done: count('done'), count: count('done') + count('scheduled') });
}

type Week = { monday: Day; author: string; visits: ReportedVisit[] };

export function composeReport({ monday, author, visits }: Week, format: Format): WeeklyReport {
  const title = t('report.title');
  const period = `${format.day(monday, 'date')} – ${format.day(plusDays(monday, 6), 'date')}`;
  // Only what every file system and mail program takes in a name.
  const plainAuthor = author.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  return {
    language: format.language,
    fileName: present([title, monday, [...plainAuthor].slice(0, 40).join('').trim()], ' '),
    title,
    author,
    subtitles: [period, `${t('report.adviser', { name: author })} · ${progressText(visits)}`],
    overview: table(
      [
        [t('route.date'), 18],
        [t('report.farm'), 30],
        [t('report.client'), 26],
        [t('report.status'), 26],
      ],
      visits.map((visit) => [
        format.day(visit.scheduledFor, 'weekday'),
        siteText(visit),
        visit.clientName,
        statusText(visit, format),
      ]),
    ),
    visits: visits.flatMap(({ findings, ...visit }) =>
      findings
        ? {
            farm: siteText(visit),
            subtitle: present([format.day(visit.scheduledFor, 'long'), visit.clientName], ' · '),
            sections: sectionsOf(findings, format),
          }
        : [],
    ),
  };
}
