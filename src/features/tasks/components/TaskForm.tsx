import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChips, FormDay, FormText } from '@/components/FormFields';
import { goBack } from '@/components/goBack';
import { showToast } from '@/components/Toast';
import { plusDays } from '@/core/days';
import type { Task } from '@/core/records/entities';
import * as field from '@/core/records/fields';
import { FarmField } from '@/features/farms/components/FarmField';
import { chosenFarm } from '@/features/farms/forms';
import { FormPlace } from '@/features/places/components/PlaceField';
import { FormScreen } from '@/features/saving/components/FormScreen';
import { useRecordForm } from '@/features/saving/useRecordForm';
import { useToday } from '@/hooks/useToday';
import { addTask, editTask, moveTask } from '../actions';
import { repeatChoices } from '../repeats';

const schema = z.object({
  title: field.line,
  farmId: chosenFarm,
  dueDate: field.day,
  recurrence: field.recurrence,
  placeId: field.id.nullable(),
});

type Props = {
  task?: Task;
  /** A new task starts with this one's title, farm and place, on a later day. */
  like?: Task | null;
};

/** Edits a task or, given none, adds one. */
export function TaskForm({ task, like = task }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useRecordForm({
    key: `task/${task?.id ?? (like ? `like/${like.id}` : 'new')}`,
    schema,
    values: {
      title: like?.title ?? '',
      farmId: like?.farmId ?? '',
      dueDate: task?.dueDate ?? (like && like.dueDate >= today ? plusDays(like.dueDate, 1) : today),
      recurrence: task?.recurrence ?? 'none',
      placeId: like?.placeId ?? null,
    },
    async save(action, all, changed) {
      if (!task) return addTask(action, all);
      return changed.farmId ? moveTask(action, task.id, all) : editTask(action, task.id, changed);
    },
    onSaved(created) {
      // The screen behind a moved task shows a record that is gone.
      if (task && created) router.dismissTo('/tasks');
      else goBack('/tasks');
      if (created) showToast({ text: t('tasks.saved') });
    },
  });
  const { control, setValue } = form;
  const farmId = useWatch({ control, name: 'farmId' });
  return (
    <FormScreen form={form} title={t(task ? 'tasks.edit' : 'tasks.add')} help={t('tasks.formHelp')}>
      <FormText control={control} name="title" label={t('tasks.title')} />
      <FarmField
        control={control}
        name="farmId"
        onSwitch={() => setValue('placeId', null, { shouldDirty: true })}
      />
      <FormDay control={control} name="dueDate" label={t('tasks.dueDate')} />
      <FormChips
        control={control}
        name="recurrence"
        label={t('tasks.repeat')}
        choices={repeatChoices(t)}
      />
      <FormPlace control={control} name="placeId" farmId={farmId} />
    </FormScreen>
  );
}
