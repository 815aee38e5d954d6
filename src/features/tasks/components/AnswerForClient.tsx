import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Task } from '@/core/records/entities';
import { ReasonSheet } from '@/features/answers/components/ReasonSheet';
import { useGate } from '@/features/saving/useGate';
import { useWrite } from '@/features/saving/useWrite';
import { answerTask, undoAnswer } from '../actions';

/** A client with no account cannot answer a task, so the adviser does. */
export function AnswerForClient({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const mayWrite = useGate();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Text variant="detail" ink="quiet">
        {t('tasks.noAccount')}
      </Text>
      {task.status === 'open' ? (
        <ButtonRow>
          <Button
            grow
            variant="good"
            icon="checkmark"
            label={t('answers.done')}
            onPress={() => write((action) => answerTask(action, task.id, 'done'))}
          />
          <Button
            grow
            variant="outline"
            icon="close"
            label={t('answers.couldNot')}
            onPress={() => setAsking(mayWrite())}
          />
        </ButtonRow>
      ) : (
        <Button
          variant="outline"
          label={t('tasks.undoAnswer')}
          onPress={() => write((action) => undoAnswer(action, task.id))}
        />
      )}
      {asking && <ReasonSheet task={task} onClose={() => setAsking(false)} />}
    </>
  );
}
