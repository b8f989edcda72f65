import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

interface HeadlineProps {
  title: string;
  titleVariant?: 'section' | 'title';
  message: ReactNode;
  /** The badge above the title. */
  children: ReactNode;
}

export function Headline({ title, titleVariant = 'section', message, children }: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <View style={styles.badge}>{children}</View>
      <Text variant={titleVariant} role="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, padding: spacing.sm },
  badge: { alignSelf: 'center', marginBottom: spacing.sm },
});
