import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TINTS, useScale } from '@/theme/scale';
import { COLORS } from '@/theme/tokens';
import { Button, ButtonRow } from './Button';
import { Icon } from './Icon';
import type { PillLook } from './Pill';
import { Text } from './Text';
import type { PressHandler } from './usePress';

type Props = PillLook & { label: string; subject: string; onUndo: PressHandler };

/** An answer and its Undo. The answer takes its button's place, so a double tap undoes nothing. */
export function Answered({ tone, icon, label, subject, onUndo }: Props): ReactElement {
  const { t } = useTranslation();
  const scale = useScale();
  const color = COLORS[tone].deep;
  return (
    <ButtonRow>
      <View
        className={`max-w-full grow flex-row items-center justify-center gap-2 rounded-tile px-3 ${scale.target} ${TINTS[tone]}`}
      >
        <Icon name={icon} color={color} />
        <Text role="status" variant="tag" style={{ color }}>
          {label}
        </Text>
      </View>
      <Button
        grow
        variant="outline"
        label={t('common.undo')}
        spokenLabel={`${t('common.undo')}: ${subject}`}
        onPress={onUndo}
      />
    </ButtonRow>
  );
}
