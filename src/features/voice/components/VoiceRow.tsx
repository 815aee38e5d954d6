import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { MenuItem } from '@/components/Menu';
import { useUngatedWrite } from '@/features/saving/useWrite';
import { usePreferences } from '@/stores/preferences';

export function VoiceRow(): ReactElement {
  const { t } = useTranslation();
  const { id } = useSession().account;
  const write = useUngatedWrite();
  const isOn = usePreferences((preferences) => preferences.voiceAssistant);

  // The account remembers the choice for its next phone.
  function toggle(): Promise<void> {
    const choice = { voiceAssistant: !isOn };
    usePreferences.setState(choice);
    return write((action) => action.update('user', id, choice));
  }

  return (
    <MenuItem
      icon="volume-high"
      tone="info"
      title={t('voice.assistant')}
      detail={t('voice.hint')}
      checked={isOn}
      onPress={toggle}
    />
  );
}
