import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      <Text variant="section" role="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

function createStyles({ colors, card }: Theme) {
  return StyleSheet.create({
    card: { ...card, alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radius.large },
    iconCircle: {
      width: 64,
      height: 64,
      marginBottom: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.accentContainer,
    },
    actions: { gap: spacing.xs, minWidth: 150, marginTop: spacing.md },
  });
}
