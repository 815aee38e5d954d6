import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryClient } from '@/auth/queryClient';
import { resumeSession, syncNow } from '@/auth/session';
import { useRole, useSessionState } from '@/auth/store';
import { ICON_FONT } from '@/components/Icon';
import { ScreenExtras } from '@/components/ScreenFrame';
import { watchUncaughtErrors } from '@/device/crashReports';
import { useNotices } from '@/features/notices/useNotices';
import { PictureRecovery } from '@/features/photos/components/PictureRecovery';
import { ExplainButton } from '@/features/voice/components/ExplainButton';
import { LARGE, REGULAR, ScaleContext } from '@/theme/scale';
import { ConnectionStrip } from './ConnectionStrip';
import { Trouble } from './Trouble';

const EXTRAS = { refresh: syncNow, HelpButton: ExplainButton };

/** What stands around every screen: the session, the reader's scale and the connection strip. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const kind = useSessionState((state) => state.kind);
  const role = useRole();
  const { top, left, right } = useSafeAreaInsets();
  const [hasIcons, iconFailure] = useFonts(ICON_FONT);

  useEffect(() => watchUncaughtErrors(), []);
  useEffect(() => void resumeSession(), []);
  useNotices();

  if (kind === 'starting' || !(hasIcons || iconFailure)) return null;
  if (kind === 'unreadable') return <Trouble kind="openFailed" retry={resumeSession} />;
  return (
    <QueryClientProvider client={queryClient}>
      <ScaleContext value={role === 'adviser' ? REGULAR : LARGE}>
        <ScreenExtras value={EXTRAS}>
          <StatusBar style="dark" />
          <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
            <View
              className="w-full max-w-screen-sm flex-1 self-center"
              style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
            >
              {role && <ConnectionStrip />}
              {children}
              {role && <PictureRecovery />}
            </View>
          </KeyboardAvoidingView>
        </ScreenExtras>
      </ScaleContext>
    </QueryClientProvider>
  );
}
