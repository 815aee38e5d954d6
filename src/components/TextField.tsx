import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useScale } from '@/theme/scale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { fieldSurface, Labelled, type FieldText } from './Labelled';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

function BareInput({ className = '', ...props }: InputProps): ReactElement {
  const scale = useScale();
  const height = props.multiline ? 'min-h-28 py-3' : scale.target;
  // A browser scrolls to a focused field. Its label and its error must stay in sight.
  const focus = `web:scroll-my-16 ${className}`;
  return (
    <TextInput
      placeholderTextColor={scale.ink.quiet}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`flex-1 rounded-field px-3 text-night ${scale.text.body} ${height} ${focus}`}
      {...props}
    />
  );
}

export type TextFieldProps = InputProps & FieldText & { secret?: boolean; trailing?: ReactNode };

export function TextField({
  label,
  hint,
  error,
  secret,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const secrecy: TextInputProps = secret
    ? { secureTextEntry: !shown, autoCapitalize: 'none', autoCorrect: false }
    : {};
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className={fieldSurface(error)}>
        <BareInput
          aria-label={label}
          className={error && 'web:outline-brand'}
          {...secrecy}
          {...input}
        />
        {trailing}
        {secret && (
          <IconButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
            ink="quiet"
            onPress={() => setShown(!shown)}
          />
        )}
      </View>
    </Labelled>
  );
}

type SearchProps = { label: string; value: string; onChange(text: string): void };

export function SearchField({ label, value, onChange }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const { large } = useScale();
  const field = (
    <View className={`${fieldSurface()} pl-3 web:focus-within:outline web:focus-within:outline-2`}>
      <Icon name="search" ink="quiet" />
      <BareInput
        role="searchbox"
        className="web:outline-none"
        aria-label={label}
        placeholder={large ? undefined : label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {!!value && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
  // A placeholder cannot wrap, so large type gets a label instead.
  return large ? <Labelled label={label}>{field}</Labelled> : field;
}
