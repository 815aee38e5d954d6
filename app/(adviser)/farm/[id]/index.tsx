import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Menu, MenuItem } from '@/components/Menu';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { ContactCard } from '@/features/contact/components/ContactCard';
import { useDictateAtFarm } from '@/features/dictation/useOpenDictation';
import { deleteFarm } from '@/features/farms/actions';
import { FarmFacts } from '@/features/farms/components/FarmFacts';
import { useFarm } from '@/features/farms/queries';
import { useNextVisit } from '@/features/history/queries';
import { FarmPlaces } from '@/features/places/components/FarmPlaces';
import { DeleteButton } from '@/features/saving/components/DeleteButton';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { useFormat } from '@/locales/format';

export default function Farm(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const open = useGatedOpen();
  const dictateAt = useDictateAtFarm();
  const nextVisit = useNextVisit(id);
  const help = t('farm.help');
  return (
    <RecordScreen query={useFarm(id)} title={t('farm.farm')} help={help}>
      {(farm) => (
        <Screen
          title={farm.name}
          help={help}
          tools={
            <>
              <IconButton
                icon="create-outline"
                label={t('farm.edit')}
                onPress={() => open(`/farm/${id}/edit`)}
              />
              {!farm.ownerId && (
                <DeleteButton
                  label={t('farm.delete')}
                  question={t('farm.deleteTitle', { name: farm.name })}
                  text={t('farm.deleteText')}
                  remove={(action) => deleteFarm(action, id)}
                />
              )}
            </>
          }
          actions={
            <ButtonRow>
              <Button
                variant="outline"
                icon="add"
                label={t('route.newVisit')}
                onPress={() => open(`/plan-visit?farmId=${id}`)}
              />
              <Button grow icon="mic" label={t('route.dictate')} onPress={() => dictateAt(id)} />
            </ButtonRow>
          }
        >
          <FarmFacts farm={farm} />
          <ContactCard farmId={id} />
          <Menu>
            <MenuItem
              icon="time"
              tone="info"
              title={t('farm.visits')}
              detail={
                nextVisit ? t('farm.nextVisit', { day: format.day(nextVisit, 'weekday') }) : ''
              }
              onPress={() => router.push(`/farm/${id}/visits`)}
            />
            <MenuItem
              icon="images"
              tone="brand"
              title={t('farm.photos')}
              onPress={() => router.push(`/farm/${id}/photos`)}
            />
          </Menu>
          <FarmPlaces farmId={id} />
        </Screen>
      )}
    </RecordScreen>
  );
}
