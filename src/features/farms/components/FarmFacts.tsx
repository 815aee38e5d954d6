import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import type { Farm } from '@/core/records/entities';
import { PinMap } from '@/features/map/components/PinMap';
import { useFormat } from '@/locales/format';
import { positionText } from '../positionText';

type Props = {
  farm: Pick<Farm, 'id' | 'name' | 'lat' | 'lng' | 'crop' | 'hectares'>;
  /** Buttons at the foot of the card. */
  children?: ReactNode;
};

export function FarmFacts({ farm, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, lat, lng, crop, hectares } = farm;
  const notSet = t('common.notSet');
  return (
    <Card>
      {lat !== null && lng !== null && (
        <PinMap height={120} pins={[{ id, lat, lng, title: name, tone: 'brand' }]} />
      )}
      <Fact
        icon="location-outline"
        label={t('farm.location')}
        text={positionText(farm, t, format)}
      />
      <Fact icon="leaf-outline" label={t('farm.crop')} text={crop || notSet} />
      <Fact
        icon="resize-outline"
        label={t('farm.hectares')}
        text={hectares === null ? notSet : format.number(hectares)}
      />
      {children}
    </Card>
  );
}
