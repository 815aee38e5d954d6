import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';

type Props = {
  /** Undefined while it loads, and null when it cannot be had. */
  uri: string | null | undefined;
  /** Without one, the picture is decoration beside its caption. */
  label?: string;
  /** `cover` crops it to a square, `contain` fits it in a low frame, `whole` takes its shape. */
  fit: 'cover' | 'contain' | 'whole';
};

/** A frame that holds its place whether or not the picture is there. */
export function Picture({ uri, label = '', fit }: Props): ReactElement {
  const [shape, setShape] = useState(4 / 3);
  return (
    <View
      className="w-full items-center justify-center overflow-hidden rounded-tile bg-line"
      style={{ aspectRatio: { cover: 1, contain: 16 / 9, whole: shape }[fit] }}
    >
      {uri === null && <Icon name="cloud-offline-outline" ink="quiet" size={40} />}
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label ?? ''}
          accessible={!!label}
          // The file is on the phone already; a disk cache would keep a copy after sign-out.
          cachePolicy="memory"
          contentFit={fit === 'cover' ? 'cover' : 'contain'}
          onLoad={({ source }) => fit === 'whole' && setShape(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
