import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { ScreenIntro, type ScreenIntroProps } from '../layout/ScreenIntro';

interface EmptyStateProps extends ScreenIntroProps {
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ children, ...introProps }: EmptyStateProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      <ScreenIntro {...introProps} />
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, padding: spacing.lg, borderRadius: radius.large },
    actions: { alignSelf: 'center', gap: spacing.xs, minWidth: 150, maxWidth: '100%', marginVertical: spacing.sm },
  });
}
