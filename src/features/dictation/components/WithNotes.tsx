import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordScreen } from '@/components/RecordScreen';
import { useSubject } from '../queries';
import type { Subject } from '../reads';
import { useNotes, type NotePad } from '../useNotes';
import { StrandedWords } from './StrandedWords';

export type VisitProps = { subject: Subject; notes: NotePad };

type Props = { title: string; help: string; children(loaded: VisitProps): ReactElement };

/** Loads the visit that the address names, and its unsaved words, for Dictate or Visit Review. */
export function WithNotes({ children, ...frame }: Props): ReactElement {
  const { id, farmId } = useLocalSearchParams<{ id: string; farmId?: string }>();
  const { data: subject, isError, refetch } = useSubject(id, farmId);
  const notes = useNotes(id, subject);
  if (subject === null) return <StrandedWords visitId={id} title={frame.title} />;
  const data = subject && notes && { subject, notes };
  return (
    <RecordScreen {...frame} query={{ data, isError, refetch }}>
      {children}
    </RecordScreen>
  );
}
