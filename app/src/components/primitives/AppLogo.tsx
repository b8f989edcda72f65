import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logoImage from '../../../assets/logo.png';

const LOGO_SIZE = 76;

export function AppLogo(): ReactElement {
  return <Image source={logoImage} style={{ width: LOGO_SIZE, height: LOGO_SIZE }} accessible={false} />;
}
