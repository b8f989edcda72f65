import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { typography, type TextVariant } from '../../styles/tokens';
import { Icon, type IconProps } from './Icon';

/** An icon that is centered on the first line of the `textVariant` text beside it, at any font scale. */
export function FirstLineIcon({ textVariant, ...iconProps }: IconProps & { textVariant: TextVariant }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ height: typography[textVariant].lineHeight * Math.max(1, fontScale), justifyContent: 'center' }}>
      <Icon {...iconProps} />
    </View>
  );
}
