import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRole } from '@/auth/store';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { capitalize, capitalizeSentences, shorten } from '@/core/text';
import { VisitStatusPill } from '@/features/visits/components/VisitStatusPill';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import type { PastVisit } from '../reads';

const OPENING_LENGTH = 70;

export function VisitCard({ visit }: { visit: PastVisit }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isOwner = useRole() === 'owner';
  const { id, scheduledFor, status, adviserName, leftToBuy, products, found } = visit;
  const opening = shorten(
    visit.diagnosis || visit.recommendations[0] || products.join(', '),
    OPENING_LENGTH,
  );
  const hit = shorten(found ?? '', OPENING_LENGTH);
  return (
    <Card onPress={() => router.navigate(`/visit/${id}`)}>
      <View>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="strong">{format.nearDay(scheduledFor, today)}</Text>
          <Icon name="chevron-forward" ink="quiet" />
        </View>
        {isOwner && !!adviserName && (
          <Text variant="detail" ink="quiet">
            {adviserName}
          </Text>
        )}
      </View>
      {!!opening && <Text>{capitalizeSentences(opening)}</Text>}
      {!opening.includes(hit) && <Fact icon="search" text={capitalize(hit)} />}
      {status !== 'done' && <VisitStatusPill status={status} />}
      {leftToBuy > 0 && (
        <Pill tone="warn" icon="cart" label={t('buying.left', { count: leftToBuy })} />
      )}
      {leftToBuy === 0 && products.length > 0 && (
        <Pill tone="good" icon="checkmark-circle" label={t('buying.allBought')} />
      )}
      {!!visit.correctedAt && <Pill tone="info" icon="pencil" label={t('visits.corrected')} />}
    </Card>
  );
}
