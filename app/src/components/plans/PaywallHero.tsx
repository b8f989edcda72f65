import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { IconName } from '../../styles/icons';
import { radius, spacing } from '../../styles/tokens';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { PaywallHeadline } from './paywallHeadlines';

interface PaywallHeroProps extends PaywallHeadline {
  icon: IconName;
}

export function PaywallHero({ icon, title, message }: PaywallHeroProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.hero}>
      <Animated.View key={icon} entering={ZoomIn}>
        <GradientFill style={styles.iconCircle}>
          <Icon name={icon} size={34} color="onGradient" />
        </GradientFill>
      </Animated.View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  iconCircle: {
    width: 68,
    height: 68,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
