import type { ComponentType, ReactElement } from 'react';
import { RecordScreen } from '@/components/RecordScreen';
import { useSubject } from '../queries';
import type { Subject } from '../reads';
import { useNotes, type NotePad } from '../useNotes';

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
  return (
    <RecordScreen {...frame} query={useSubject()}>
      {(subject) => <Notes key={subject.id} subject={subject} screen={screen} />}
    </RecordScreen>
  );
}
