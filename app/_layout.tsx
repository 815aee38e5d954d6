import '../global.css';
import type { ReactElement } from 'react';
import { AppShell } from '@/features/shell/components/AppShell';
import { Screens } from '@/features/shell/components/Screens';

export { Crashed as ErrorBoundary } from '@/features/shell/components/Crashed';

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Screens />
    </AppShell>
  );
}
