import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';

type Props = {
  form: { submit(): Promise<void>; failure?: string };
  label: string;
  variant?: 'danger';
};

/** Sends a `useServerForm`, under the reason why the last try failed. */
export function ServerFormButton({ form, label, variant }: Props): ReactElement {
  return (
    <>
      {!!form.failure && <Callout tone="brand" text={form.failure} />}
      <Button variant={variant} label={label} onPress={form.submit} />
    </>
  );
}
