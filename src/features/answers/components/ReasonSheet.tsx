import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { FormText } from '@/components/FormFields';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { LIMITS } from '@/core/limits';
import type { Task } from '@/core/records/entities';
import { trimmedText } from '@/core/records/fields';
import { capitalize, shorten } from '@/core/text';
import { MATTER_LENGTH } from '@/features/contact/messageText';
import { useRecordForm } from '@/features/saving/useRecordForm';
import { answerTask } from '@/features/tasks/actions';
import { useToday } from '@/hooks/useToday';
import { keepInPlace } from '../answeredToday';

type Props = { task: Pick<Task, 'id' | 'title'>; onClose(): void };

const schema = z.object({ reason: trimmedText(LIMITS.note) });
const USUAL = ['weather', 'supplies', 'workers', 'time'] as const;

/** Asks why not. A usual reason takes one tap and no keyboard, and none at all will do. */
export function ReasonSheet({ task, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue, submit } = useRecordForm({
    key: `reason/${task.id}`,
    schema,
    values: { reason: '' },
    save(action, { reason }) {
      keepInPlace(task.id, today);
      return answerTask(action, task.id, 'could_not', reason);
    },
    onSaved: onClose,
  });
  const typed = useWatch({ control, name: 'reason' });
  const usual = USUAL.map((key) => t(`answers.${key}`));
  const parts = typed.split(', ').filter(Boolean);

  function toggle(reason: string): void {
    const next = parts.includes(reason)
      ? parts.filter((part) => part !== reason)
      : [...parts, reason];
    setValue('reason', next.join(', '), { shouldDirty: true });
  }

  return (
    <Sheet title={t('answers.reasonTitle')} onClose={onClose}>
      <Text ink="quiet">{capitalize(shorten(task.title, MATTER_LENGTH))}</Text>
      <Chips
        label={t('answers.usualReasons')}
        choices={usual.map((label) => ({ value: label, label }))}
        chosen={parts}
        onPress={toggle}
      />
      <FormText multiline control={control} name="reason" label={t('answers.reason')} />
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}
