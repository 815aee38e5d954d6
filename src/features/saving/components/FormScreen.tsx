import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Screen } from '@/components/Screen';
import type { FrameProps } from '@/components/ScreenFrame';

type Props = Pick<FrameProps, 'title' | 'help'> & {
  form: { submit(): Promise<void>; discardResumed?(): void };
  children: ReactNode;
};

/** The screen for a `useRecordForm`. */
export function FormScreen({ form, children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen {...frame} actions={<Button label={t('common.save')} onPress={form.submit} />}>
      {form.discardResumed && (
        <Callout tone="info" text={t('common.resumedForm')}>
          <Button variant="outline" label={t('common.discard')} onPress={form.discardResumed} />
        </Callout>
      )}
      {children}
    </Screen>
  );
}
