import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { IconName } from '../../styles/icons';
import { radius } from '../../styles/tokens';
import { Headline } from '../layout/Headline';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import type { PaywallHeadline } from './paywallHeadlines';

export function PaywallHero({ icon, title, message }: PaywallHeadline & { icon: IconName }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Headline title={title} titleVariant="title" message={message}>
      <Animated.View key={icon} entering={ZoomIn}>
        <GradientFill style={styles.iconCircle}>
          <Icon name={icon} size={34} color="onGradient" />
        </GradientFill>
      </Animated.View>
    </Headline>
  );
}

const styles = StyleSheet.create({
  iconCircle: { width: 68, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
