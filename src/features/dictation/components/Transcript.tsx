import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Language } from '@/core/languages';
import type { Section } from '@/core/records/draft';
import { followSections } from '../liveSections';
import { SECTION_LOOKS } from '../sectionLooks';

type PartProps = { section: Section; opens: boolean; text: string };

const Part = memo(function Part({ section, opens, text }: PartProps) {
  const { t } = useTranslation();
  return (
    <View testID={`said-${section}`} className="gap-1">
      {opens && <Pill {...SECTION_LOOKS[section]} label={t(`review.sections.${section}`)} />}
      <Text>{text}</Text>
    </View>
  );
});

type Props = {
  words: string;
  language: Language;
  /** Draws only so many parts, the newest. */
  limit?: number;
};

/** Dictated words, each part under the section that it goes to. */
export function Transcript({ words, language, limit = Infinity }: Props): ReactElement {
  const follow = useMemo(() => followSections(language), [language]);
  const parts = useMemo(() => follow(words).slice(-limit), [follow, words, limit]);
  return (
    <Card>
      {parts.map(({ section, start, end }, index) => (
        <Part
          key={start}
          section={section}
          opens={section !== parts[index - 1]?.section}
          text={words.slice(start, end).trim()}
        />
      ))}
    </Card>
  );
}
