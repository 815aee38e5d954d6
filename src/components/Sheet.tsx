import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Toast } from './Toast';

type Props = {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Takes the full height and leaves scrolling to its child, which is then a list. */
  tall?: boolean;
};

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, tall = false }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal would stay on top of the next screen, such as Plans.
  const isFocused = useIsFocused();
  const heading = (
    <View className="flex-row items-center justify-between gap-2">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
  return (
    <Modal
      visible={isFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-night/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className={tall ? '' : 'flex-1'}
          style={{ minHeight: insets.top + 16 }}
        />
        <View
          className={`w-full max-w-screen-sm self-center rounded-t-sheet bg-paper ${tall ? 'flex-1' : 'shrink'}`}
          style={{ paddingBottom: insets.bottom }}
        >
          {tall ? (
            <View className="flex-1 gap-3 px-4 pt-3">
              {heading}
              {children}
            </View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
              {heading}
              {children}
            </ScrollView>
          )}
          {/* The sheet covers the screen's own. */}
          <Toast failuresOnly />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
