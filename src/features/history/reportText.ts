import type { TFunction } from 'i18next';
import { capitalize, capitalizeSentences } from '@/core/text';
import { purchaseText } from '@/features/purchases/amountText';
import type { ListedTask } from '@/features/tasks/reads';
import { repeatLabel } from '@/features/tasks/repeats';
import type { Format } from '@/locales/format';
import type { Report } from './reads';

/** A visit as plain text, to share or to hear. */
export function reportText(report: Report, t: TFunction, format: Format): string {
  const heading = t('visits.heading', {
    farm: report.site,
    day: format.day(report.scheduledFor, 'spelled'),
  });
  const section = (title: string, lines: string[]): string =>
    lines.length ? [title, ...lines.map((line) => `• ${capitalize(line)}`)].join('\n') : '';
  const taskText = ({ title, dueDate, recurrence, status, reason }: ListedTask): string => {
    const notes = [
      format.day(dueDate, 'spelled'),
      recurrence !== 'none' && repeatLabel(recurrence, t),
      status !== 'open' && t(`tasks.status.${status}`),
      reason,
    ];
    return `${title}: ${notes.filter(Boolean).join('. ')}`;
  };
  const purchases = report.purchases.map(
    (item) => purchaseText(item, format) + (item.boughtAt ? `. ${t('buying.bought')}` : ''),
  );
  return [
    [heading, report.adviserName].filter(Boolean).join('\n'),
    section(t('visits.diagnosis'), report.diagnosis ? [capitalizeSentences(report.diagnosis)] : []),
    section(t('visits.recommendations'), report.recommendations),
    section(t('visits.purchases'), purchases),
    section(
      t('visits.tasks'),
      report.tasks.map(([latest]) => taskText(latest)),
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}
