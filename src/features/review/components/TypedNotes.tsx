import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/TextField';
import type { NotePad } from '@/features/dictation/useNotes';
import { fieldErrorText } from '@/locales/problemText';

/** Typing in place of speech. The words take the same road as dictated ones. */
export function TypedNotes({
  notes,
  autoFocus,
}: {
  notes: NotePad;
  autoFocus: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { words, room, saving, setWords } = notes;
  const label = t('dictate.typed.label');
  return (
    <TextField
      multiline
      numberOfLines={6}
      autoFocus={autoFocus}
      label={label}
      placeholder={t('dictate.typed.example')}
      hint={t('dictate.typed.hint')}
      error={
        words.length > room ? fieldErrorText({ code: 'tooLong', field: label, limit: room }) : ''
      }
      readOnly={saving}
      value={words}
      onChangeText={setWords}
    />
  );
}
