import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useGate } from '@/features/saving/useGate';
import { offerText } from '../offerText';

type Props = { text: string; label: string; grow?: boolean };

/** Hands plain text to the share sheet. Like any export, it ends with the trial. */
export function ShareTextButton({ text, ...look }: Props): ReactElement {
  const mayExport = useGate();
  return (
    <Button
      variant="outline"
      icon="share-social"
      {...look}
      onPress={() => mayExport() && offerText(text)}
    />
  );
}
