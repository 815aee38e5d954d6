import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { splitSections } from '@/core/dictation/sections';
import type { Language } from '@/core/languages';
import type { Section } from '@/core/records/draft';
import { SECTION_LOOKS } from '../sectionLooks';

const Part = memo(function Part({ section, text }: { section: Section; text: string }) {
  const { t } = useTranslation();
  return (
    <View testID={`said-${section}`} className="gap-1">
      <Pill {...SECTION_LOOKS[section]} label={t(`review.sections.${section}`)} />
      <Text>{text}</Text>
    </View>
  );
});

/** Dictated words, each part under the section that it goes to. */
export function Transcript(props: { words: string; language: Language }): ReactElement {
  // An hour of words must not hold up the Stop button.
  const words = useDeferredValue(props.words);
  const parts = useMemo(() => splitSections(words, props.language), [words, props.language]);
  return (
    <Card>
      {parts.map(({ section, start, end }) => (
        <Part key={start} section={section} text={words.slice(start, end).trim()} />
      ))}
    </Card>
  );
}
