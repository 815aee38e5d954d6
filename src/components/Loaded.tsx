import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '@/theme/tokens';
import { Blank } from './Blank';
import { Button } from './Button';
import { goBack } from './goBack';
import { useElapsed } from './useElapsed';
import { PATIENCE_MS } from './usePress';

export type Reading<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };

type Props<Data> = {
  query: Reading<Data>;
  children(data: NonNullable<Data>): ReactNode;
};

/** The loading, failed and missing states of a read. Null data is a record that is not there. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Blank icon="alert-circle-outline" title={t('common.readFailed')}>
        <Button label={t('common.tryAgain')} onPress={() => query.refetch()} />
      </Blank>
    );
  }
  if (query.data === undefined) return <Spinner />;
  if (query.data === null) {
    return (
      <Blank icon="help-circle-outline" title={t('common.gone')} text={t('common.goneHint')}>
        <Button label={t('shell.goBack')} onPress={() => goBack()} />
      </Blank>
    );
  }
  return children(query.data);
}

export function Spinner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useElapsed(PATIENCE_MS)) return null;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={COLORS.brand.DEFAULT}
      className="py-10"
    />
  );
}
