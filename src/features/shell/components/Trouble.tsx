import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import type { PressHandler } from '@/components/usePress';

type Props = { kind: 'openFailed' | 'crashed'; retry: PressHandler };

/** Stands in for the whole app when it cannot go on. */
export function Trouble({ kind, retry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow justify-center p-4">
      <Blank icon="alert-circle-outline" title={t(`shell.${kind}`)} text={t(`shell.${kind}Hint`)}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </Blank>
    </ScrollView>
  );
}
