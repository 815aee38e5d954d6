import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { mondayOf, plusDays, type Day } from '@/core/days';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import { weekText } from '../weekText';

type Props = { monday: Day; onChange(monday: Day): void };

export function WeekSelector({ monday, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const current = mondayOf(useToday());
  const isCurrent = monday === current;
  const step = (days: number) => () => onChange(plusDays(monday, days));
  return (
    <View className="flex-row items-center rounded-tile border border-line bg-paper p-1">
      <IconButton icon="chevron-back" label={t('route.previousWeek')} onPress={step(-7)} />
      <Pressable
        role={isCurrent ? undefined : 'button'}
        disabled={isCurrent}
        onPress={() => onChange(current)}
        className="min-h-12 flex-1 items-center justify-center rounded-field active:bg-quiet-tint"
      >
        <Text variant="strong" className="text-center">
          {weekText(monday, format)}
        </Text>
        <Text variant="detail" ink={isCurrent ? 'quiet' : 'brand'} className="text-center">
          {t(isCurrent ? 'route.thisWeek' : 'route.backToThisWeek')}
        </Text>
      </Pressable>
      <IconButton icon="chevron-forward" label={t('route.nextWeek')} onPress={step(7)} />
    </View>
  );
}
