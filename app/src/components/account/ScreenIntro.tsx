import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import { getToneBackground, getToneForeground, type Tone } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** Says what an account screen is for, above its form or list. */
export function ScreenIntro({ icon, title, message, tone = 'accent' }: ScreenIntroProps): ReactElement {
  const backgroundColor = getToneBackground(useTheme(), tone);
  return (
    <View style={styles.intro}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} size={28} color={getToneForeground(tone)} />
      </View>
      <Text variant="section" role="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, padding: spacing.sm },
  badge: { alignSelf: 'center', marginBottom: spacing.xs, padding: spacing.lg, borderRadius: radius.full },
});
