import '../global.css';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AppShell } from '@/features/shell/components/AppShell';
import { Screens } from '@/features/shell/components/Screens';
import { Trouble } from '@/features/shell/components/Trouble';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <Trouble kind="crashed" retry={retry} />;
}

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Screens />
    </AppShell>
  );
}
