import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/Chips';
import { MenuItem } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { LANGUAGES, type Language } from '@/core/languages';
import { useFormat } from '@/locales/format';
import { usePreferences } from '@/stores/preferences';

/** Each in its own language, so that whoever cannot read the screen still finds theirs. */
const NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const chosen = usePreferences((preferences) => preferences.language);
  const [open, setOpen] = useState(false);
  const title = t('settings.language');
  const choices = [
    ...LANGUAGES.map((value) => ({ value, label: NAMES[value] })),
    { value: null, label: t('settings.phoneLanguage') },
  ];

  function choose(choice: Language | null): void {
    usePreferences.setState({ language: choice });
    setOpen(false);
  }

  return (
    <>
      <MenuItem
        icon="language"
        tone="info"
        title={title}
        detail={NAMES[language]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Chips label={title} choices={choices} chosen={chosen} onPress={choose} />
        </Sheet>
      )}
    </>
  );
}
