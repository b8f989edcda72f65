import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import { getToneBackground, getToneForeground, type Tone } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Headline } from './Headline';

export interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  tone?: Tone;
}

/** States the purpose of a screen, above its form or list. */
export function ScreenIntro({ icon, title, message, tone = 'accent' }: ScreenIntroProps): ReactElement {
  const backgroundColor = getToneBackground(useTheme(), tone);
  return (
    <Headline title={title} message={message}>
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon name={icon} size={30} color={getToneForeground(tone)} />
      </View>
    </Headline>
  );
}

const styles = StyleSheet.create({
  iconCircle: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
