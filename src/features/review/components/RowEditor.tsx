import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Heading } from '@/components/Heading';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { SECTIONS, type Section } from '@/core/records/draft';
import { SECTION_LOOKS } from '@/features/dictation/sectionLooks';
import type { Row, RowChange } from '../edits';
import { checkRow, fieldInDoubt, wordsOf, type Field } from '../rows';
import { problemsOf } from '../rowText';
import type { Review } from '../useReview';
import type { FieldsProps } from './fieldProps';
import { PurchaseFields } from './PurchaseFields';
import { ReminderFields } from './ReminderFields';

/** About as many characters as a field shows on a small phone. */
const ONE_LINE = 36;

/** The field that needs the adviser: the first that is wrong, or else the first in doubt. */
function fieldToOpen(row: Row): Field | undefined {
  const [doubt] = row.doubts;
  const wrong = checkRow(row).flags[0]?.[0];
  return wrong ?? (doubt && fieldInDoubt(row, doubt)) ?? (wordsOf(row) ? undefined : 'text');
}

type Props = { row: Row; review: Review; onClose(): void };

/** Each keystroke goes straight into the edits, so however the sheet closes, nothing is lost. */
export function RowEditor({ row, review, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState(row);
  const problems = problemsOf(row, t);
  const said = review.saidFor(row);
  const empty = !wordsOf(row).trim();
  const isNew = !opened.source && !wordsOf(opened);

  const about: FieldsProps<Section>['about'] = (field) => {
    const doubt = row.doubts.find((each) => fieldInDoubt(row, each) === field);
    return {
      label: t(`review.fields.${field}`),
      hint: doubt && t(`review.doubtHints.${doubt}`),
      error: isNew && empty ? undefined : problems.get(field),
      autoFocus: field === fieldToOpen(opened),
    };
  };

  function change(values: RowChange): void {
    const doubts = row.doubts.filter((doubt) => !(fieldInDoubt(row, doubt) in values));
    review.change(row.id, { ...values, doubts });
  }

  function close(): void {
    if (empty && (isNew || 'text' in row)) review.remove(row);
    onClose();
  }

  /** The adviser has seen the guesses and lets them stand. */
  function accept(): void {
    if (row.doubts.length > 0) review.change(row.id, { doubts: [] });
    close();
  }

  function move(section: Section): void {
    review.move(row, section);
    onClose();
  }

  const fields = { about, change, long: wordsOf(opened).length > ONE_LINE };
  return (
    <Sheet title={t(`review.rows.${row.section}`)} onClose={close}>
      {!!said && (
        <Callout tone="quiet" icon="mic-outline" text={t('review.said', { words: said })} />
      )}
      {review.bought.includes(row.id) && <Callout tone="warn" text={t('review.bought')} />}
      {row.section === 'purchases' && <PurchaseFields row={row} {...fields} />}
      {row.section === 'reminders' && (
        <ReminderFields row={row} {...fields} visitDay={review.visit.scheduledFor} />
      )}
      {'text' in row && (
        <TextField
          {...about('text')}
          multiline
          value={row.text}
          onChangeText={(text) => change({ text })}
        />
      )}
      <Button icon="checkmark" label={t('review.done')} onPress={accept} />
      {!empty && (
        <>
          <Heading>{t('review.moveTo')}</Heading>
          <ButtonRow>
            {SECTIONS.filter((section) => section !== row.section).map((section) => (
              <Button
                key={section}
                grow
                variant="outline"
                icon={SECTION_LOOKS[section].icon}
                label={t(`review.sections.${section}`)}
                spokenLabel={`${t('review.moveTo')} ${t(`review.sections.${section}`)}`}
                onPress={() => move(section)}
              />
            ))}
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}
