import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ListScreen';
import { MonthItem } from '@/features/answers/components/MonthItem';
import { ReasonSheet } from '@/features/answers/components/ReasonSheet';
import type { MonthRow, MonthTask } from '@/features/answers/monthRows';
import { useMonth } from '@/features/answers/queries';
import { useGate } from '@/features/saving/useGate';

export default function ThisMonth(): ReactElement {
  const { t } = useTranslation();
  const mayWrite = useGate();
  const [excused, setExcused] = useState<MonthTask>();
  const renderRow = (row: MonthRow): ReactElement => (
    <MonthItem row={row} onCouldNot={(task) => mayWrite() && setExcused(task)} />
  );
  return (
    <>
      <ListScreen
        root
        title={t('tabs.month')}
        help={t('answers.help')}
        query={useMonth()}
        renderItem={renderRow}
        empty={null}
      />
      {excused && <ReasonSheet task={excused} onClose={() => setExcused(undefined)} />}
    </>
  );
}
