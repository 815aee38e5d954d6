import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { AnswerCard } from '@/features/answers/components/AnswerCard';
import { ReasonSheet } from '@/features/answers/components/ReasonSheet';
import { useTaskRow } from '@/features/answers/queries';
import { useGate } from '@/features/saving/useGate';

/** Where a notice leads. Its task may be due in another month. */
export default function DueTask(): ReactElement {
  const { t } = useTranslation();
  const query = useTaskRow(useLocalSearchParams<{ id: string }>().id);
  const mayWrite = useGate();
  const [excusing, setExcusing] = useState(false);
  return (
    <Screen title={t('notices.task')} help={t('notices.taskHelp')}>
      <Loaded query={query}>
        {(row) => (
          <>
            <AnswerCard row={row} onCouldNot={() => setExcusing(mayWrite())} />
            {excusing && <ReasonSheet task={row.task} onClose={() => setExcusing(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
