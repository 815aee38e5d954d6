import type { ReactElement } from 'react';
import { Image } from 'react-native';
import logo from '../../../../assets/logo.png';

export function Logo(): ReactElement {
  return <Image aria-hidden source={logo} style={{ width: 72, height: 72 }} />;
}
