import type { Member } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Avatar } from './Avatar';
import { Text } from './Text';

const MAX_VISIBLE_COUNT = 4;

export function AvatarStack({ members }: { members: readonly Member[] }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const hiddenCount = members.length - MAX_VISIBLE_COUNT;
  return (
    <View style={styles.stack}>
      {members.slice(0, MAX_VISIBLE_COUNT).map((member) => (
        <View key={member.id} style={styles.ring}>
          <Avatar person={member} size={32} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="detailStrong" color="onSurfaceVariant" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    stack: { flexDirection: 'row', alignItems: 'center', marginLeft: -2 },
    ring: { marginRight: -5, padding: 2, borderRadius: radius.full, backgroundColor: colors.surface },
    hiddenCount: { marginLeft: spacing.md },
  });
}
