import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { reportError } from '@/device/crashReports';
import { Trouble } from './Trouble';

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error, 'screen'), [error]);
  return <Trouble kind="crashed" retry={retry} />;
}
