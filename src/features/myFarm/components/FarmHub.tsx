import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Menu, MenuItem } from '@/components/Menu';
import { PersonCard } from '@/features/contact/components/ContactCard';
import type { Contact } from '@/features/contact/reads';
import { FarmFacts } from '@/features/farms/components/FarmFacts';
import { useFarm } from '@/features/farms/queries';
import { useNextVisit } from '@/features/history/queries';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';

/** One farm: its adviser, its history and its facts. */
export function FarmHub({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const open = useGatedOpen();
  const { farmId } = contact;
  const next = useNextVisit(farmId);
  return (
    <>
      <PersonCard contact={contact} />
      <Menu>
        <MenuItem
          icon="time"
          tone="info"
          title={t('visits.title')}
          detail={next ? t('farm.nextVisit', { day: format.nearDay(next, today) }) : undefined}
          onPress={() => router.navigate(`/farm/${farmId}/visits`)}
        />
        <MenuItem
          icon="images"
          tone="brand"
          title={t('farm.photos')}
          onPress={() => router.navigate(`/farm/${farmId}/photos`)}
        />
      </Menu>
      <Loaded query={useFarm(farmId)}>
        {(farm) => (
          <FarmFacts farm={farm}>
            <Button
              variant="outline"
              icon="pencil"
              label={t('farm.edit')}
              onPress={() => open(`/farm/${farmId}/edit`)}
            />
          </FarmFacts>
        )}
      </Loaded>
    </>
  );
}
