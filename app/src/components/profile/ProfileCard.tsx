import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';
import { AvatarButton } from './AvatarButton';

export function ProfileCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const user = useCurrentUser();
  return (
    <View style={styles.card}>
      <View>
        <AvatarButton />
        <Text variant="section" isCentered style={styles.name}>
          {user.displayName}
        </Text>
        <Text variant="detail" color="onSurfaceVariant" isCentered numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      {children}
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: spacing.lg, padding: spacing.lg, borderRadius: radius.large },
    name: { marginTop: spacing.sm },
  });
}
