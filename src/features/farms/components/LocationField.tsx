import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { findPosition, type NoPosition, type Position } from '@/device/position';
import { useFormat } from '@/locales/format';
import type { FarmDetails, TypedFarm } from '../forms';
import { positionText } from '../positionText';

type Props = { control: Control<TypedFarm, unknown, FarmDetails> };

export function LocationField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lat = useController({ control, name: 'lat' }).field;
  const lng = useController({ control, name: 'lng' }).field;
  const [failure, setFailure] = useState<NoPosition>();
  const isSet = lat.value !== null;

  function moveTo(position: Position | null): void {
    lat.onChange(position && position.lat);
    lng.onChange(position && position.lng);
  }

  async function locate(): Promise<void> {
    setFailure(undefined);
    const found = await findPosition();
    if (typeof found === 'string') setFailure(found);
    else moveTo(found);
  }

  const text = positionText({ lat: lat.value, lng: lng.value }, t, format);
  return (
    <Card>
      <Fact icon="location-outline" label={t('farm.location')} text={text} />
      {failure && (
        <Callout
          tone="warn"
          text={`${t(`farm.noPosition.${failure}`)} ${isSet ? '' : t('farm.savedWithout')}`.trim()}
        />
      )}
      <Button variant="outline" icon="locate" label={t('farm.atTheFarm')} onPress={locate} />
      {isSet && (
        <Button variant="plain" label={t('farm.clearLocation')} onPress={() => moveTo(null)} />
      )}
    </Card>
  );
}
