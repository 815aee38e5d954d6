import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Menu, MenuItem } from '@/components/Menu';
import type { PillLook } from '@/components/Pill';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import { useWaitingVisits } from '../queries';
import type { WaitingVisit } from '../reads';
import { dictateHref, reviewHref } from '../useOpenDictation';

const LOOKS: Record<WaitingVisit['step'], PillLook> = {
  interrupted: { tone: 'brand', icon: 'mic' },
  sorting: { tone: 'quiet', icon: 'cloud-offline-outline' },
  review: { tone: 'warn', icon: 'reader-outline' },
  correcting: { tone: 'warn', icon: 'create-outline' },
};

/** A day with no signal must not push the route off the screen. */
const SHOWN_AT_FIRST = 3;

/** Dictations that were broken off and visits that wait for review, of any date. */
export function WaitingVisits(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const visits = useWaitingVisits();
  const [showAll, setShowAll] = useState(false);
  if (visits.length === 0) return null;

  const shown = showAll ? visits : visits.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Heading>{t('dictate.waiting.title')}</Heading>
      <Menu>
        {shown.map(({ id, farmId, farmName, day, step }) => (
          <MenuItem
            key={id}
            {...LOOKS[step]}
            title={farmName ?? t('dictate.stranded.farm')}
            detail={`${format.nearDay(day, today)} · ${t(`dictate.waiting.${step}`)}`}
            onPress={() =>
              router.navigate((step === 'interrupted' ? dictateHref : reviewHref)({ id, farmId }))
            }
          />
        ))}
        {shown.length < visits.length && (
          <Button
            variant="plain"
            label={t('dictate.waiting.showAll', { total: visits.length })}
            onPress={() => setShowAll(true)}
          />
        )}
      </Menu>
    </>
  );
}
