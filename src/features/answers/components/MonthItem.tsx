import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/Blank';
import { Heading } from '@/components/Heading';
import { PersonCard } from '@/features/contact/components/ContactCard';
import { farmNames } from '@/features/contact/messageText';
import type { MonthRow, MonthTaskRow } from '../monthRows';
import { AnswerCard } from './AnswerCard';

type Props = { row: MonthRow; onCouldNot(task: MonthTaskRow['task']): void };

export function MonthItem({ row, onCouldNot }: Props): ReactElement {
  const { t } = useTranslation();
  switch (row.kind) {
    case 'adviser': {
      const whose = t('contact.adviserFor', { farms: farmNames(row.farms) });
      return <PersonCard contact={row.farms[0]} caption={row.isOnlyOne ? undefined : whose} />;
    }
    case 'stillToDo':
      return <Heading>{t('answers.stillToDo')}</Heading>;
    case 'farm':
      return <Heading>{row.name}</Heading>;
    case 'task':
      return <AnswerCard key={row.id} row={row} onCouldNot={() => onCouldNot(row.task)} />;
    case 'nothing':
      return (
        <Blank icon="sunny-outline" title={t('answers.empty')} text={t('answers.emptyHint')} />
      );
  }
}
