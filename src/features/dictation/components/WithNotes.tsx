import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { RecordScreen } from '@/components/RecordScreen';
import { useSubject } from '../queries';
import type { Subject } from '../reads';
import { useNotes, type NotePad } from '../useNotes';
import { StrandedWords } from './StrandedWords';

export type VisitProps = { subject: Subject; notes: NotePad };

type Props = { title: string; help: string; screen: ComponentType<VisitProps> };

function Notes({
  subject,
  screen: Shown,
}: { subject: Subject } & Pick<Props, 'screen'>): ReactElement | null {
  const notes = useNotes(subject);
  return notes && <Shown subject={subject} notes={notes} />;
}

/** Loads the visit that the address names, and its unsaved words, for Dictate or Visit Review. */
export function WithNotes({ screen, ...frame }: Props): ReactElement {
  const { id, farmId } = useLocalSearchParams<{ id: string; farmId?: string }>();
  const query = useSubject(id, farmId);
  if (query.data === null) return <StrandedWords visitId={id} title={frame.title} />;
  return (
    <RecordScreen {...frame} query={query}>
      {(subject) => <Notes key={subject.id} subject={subject} screen={screen} />}
    </RecordScreen>
  );
}
