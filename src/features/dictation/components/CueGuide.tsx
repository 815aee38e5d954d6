import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SECTIONS } from '@/core/records/draft';
import { SECTION_LOOKS } from '../sectionLooks';

/** Teaches the four cue words, with an example of each. */
export function CueGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="tag" ink="quiet">
        {t('dictate.cues.title')}
      </Text>
      {SECTIONS.map((section) => (
        <View key={section} className="flex-row items-center gap-3">
          <IconTile name={SECTION_LOOKS[section].icon} tone={SECTION_LOOKS[section].tone} />
          <Text ink="quiet">
            <Text variant="strong">{t(`dictate.cues.${section}.word`)}</Text>{' '}
            {t(`dictate.cues.${section}.example`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The cue words alone, for once the transcript has taken the guide's place. */
export function CueWords(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="detail" ink="quiet" className="text-center">
      {SECTIONS.map((section) => t(`dictate.cues.${section}.word`)).join(' · ')}
    </Text>
  );
}
