import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/Heading';
import { Loaded } from '@/components/Loaded';
import { Menu, MenuItem } from '@/components/Menu';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { useFormat } from '@/locales/format';
import { PLACE_LOOKS, placeDetails } from '../labels';
import { usePlaces } from '../queries';

const KINDS = ['plot', 'storehouse'] as const;

/** A farm's plots and storehouses, each group ending in the row that adds one. */
export function FarmPlaces({ farmId }: { farmId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useGatedOpen();
  return (
    <Loaded query={usePlaces(farmId)}>
      {(places) =>
        KINDS.map((kind) => (
          <Fragment key={kind}>
            <Heading>{t(`places.${kind}.many`)}</Heading>
            <Menu>
              {places
                .filter((place) => place.kind === kind)
                .map((place) => (
                  <MenuItem
                    key={place.id}
                    {...PLACE_LOOKS[kind]}
                    title={place.name}
                    detail={kind === 'plot' ? placeDetails(place, t, format) : undefined}
                    onPress={() => router.push(`/place/${place.id}`)}
                  />
                ))}
              <MenuItem
                icon="add"
                title={t(`places.${kind}.add`)}
                onPress={() => open(`/place/new?farmId=${farmId}&kind=${kind}`)}
              />
            </Menu>
          </Fragment>
        ))
      }
    </Loaded>
  );
}
