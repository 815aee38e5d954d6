import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/Heading';
import { Menu, MenuItem } from '@/components/Menu';
import { useToday } from '@/hooks/useToday';
import { useVisitsOn } from '../queries';

type Props = { onPick(visitId: string, farmId: string): void };

export function TodaysVisits({ onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const visits = useVisitsOn(useToday());
  if (visits.length === 0) return null;
  return (
    <>
      <Heading>{t('dictate.choose.today')}</Heading>
      <Menu>
        {visits.map(({ id, farmId, farmName, status, structuring }) => {
          const planned = status === 'scheduled' && !structuring;
          return (
            <MenuItem
              key={id}
              icon="mic"
              tone={planned ? 'brand' : 'quiet'}
              title={farmName}
              detail={t(planned ? 'dictate.choose.planned' : 'dictate.choose.addMore')}
              onPress={() => onPick(id, farmId)}
            />
          );
        })}
      </Menu>
    </>
  );
}
