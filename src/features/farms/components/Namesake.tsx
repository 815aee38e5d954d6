import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Callout } from '@/components/Callout';
import { fold } from '@/core/text';
import type { farmForm } from '../forms';
import { useFarmList } from '../queries';

type Props = { control: Control<z.input<typeof farmForm>, unknown, z.output<typeof farmForm>> };

/** Only a warning, since two clients' farms can share a name. */
export function Namesake({ control }: Props): ReactElement | null {
  const { t } = useTranslation();
  const typed = fold(useWatch({ control, name: 'name' }));
  const twin = useFarmList(typed).data?.find(({ name }) => fold(name) === typed);
  if (!twin) return null;
  const farm = [twin.name, twin.clientName].filter(Boolean).join(' · ');
  return <Callout tone="warn" text={t('clients.namesake', { farm })} />;
}
