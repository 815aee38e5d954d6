import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Heading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ContactCard } from '@/features/contact/components/ContactCard';
import { VisitReport } from '@/features/history/components/VisitReport';
import { useVisitReport } from '@/features/history/queries';
import { PlaceField } from '@/features/places/components/PlaceField';
import { DeleteButton } from '@/features/saving/components/DeleteButton';
import { useWrite } from '@/features/saving/useWrite';
import { useFormat } from '@/locales/format';
import { deleteVisit, placeVisit } from '../actions';
import { useVisit } from '../queries';
import type { ShownVisit } from '../reads';
import { MoveVisitButton } from './MoveVisitButton';
import { VisitActions } from './VisitActions';
import { VisitStatusPill } from './VisitStatusPill';

function Summary({ visit }: { visit: ShownVisit }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={() => router.navigate(`/farm/${visit.farmId}`)}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="heading">{visit.farmName}</Text>
        <Icon name="chevron-forward" ink="quiet" />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text>{format.day(visit.scheduledFor, 'full')}</Text>
        <VisitStatusPill status={visit.status} />
      </View>
      {visit.rescheduledTo && (
        <Fact
          icon="arrow-redo-outline"
          text={t('route.movedTo', { day: format.day(visit.rescheduledTo, 'weekday') })}
        />
      )}
    </Card>
  );
}

export function AdviserVisit({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const query = useVisit(id);
  // Begun here, the report is read beside the visit and not after it.
  useVisitReport(id);
  return (
    <Screen
      title={t('route.visit')}
      help={t('route.visitHelp')}
      tools={
        query.data && (
          <DeleteButton
            label={t('visits.delete')}
            question={t('visits.deleteTitle')}
            text={t('visits.deleteText')}
            remove={(action) => deleteVisit(action, id)}
          />
        )
      }
      actions={query.data && <VisitActions visit={query.data} />}
    >
      <Loaded query={query}>
        {(visit) => (
          <>
            <Summary visit={visit} />
            {visit.status === 'scheduled' && visit.structuring && (
              <Callout tone="warn" text={t('route.toReview')} />
            )}
            {visit.status === 'done' && <VisitReport visitId={id} />}
            <ContactCard farmId={visit.farmId} />
            {visit.status !== 'rescheduled' && (
              <PlaceField
                farmId={visit.farmId}
                value={visit.placeId}
                onChange={(placeId) => write((action) => placeVisit(action, id, placeId))}
              />
            )}
            {!!visit.transcript && (
              <>
                <Heading>{t('route.transcript')}</Heading>
                <Card>
                  <Text selectable>{visit.transcript}</Text>
                  <Fact icon="lock-closed-outline" text={t('route.transcriptHint')} />
                </Card>
              </>
            )}
            {(visit.status === 'scheduled' || visit.status === 'done') && (
              <MoveVisitButton visit={visit} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
