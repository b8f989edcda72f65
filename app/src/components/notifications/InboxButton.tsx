import { useNavigation } from '@react-navigation/native';
import { countUnreadEntries } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useData } from '../../hooks/data/useData';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

const MAX_BADGE_COUNT = 9;

export const InboxButton = memo(function InboxButton(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const unreadCount = useData(countUnreadEntries);
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      onPress={() => navigation.navigate('Inbox')}
    >
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="onFill" isTabular allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
});

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 2,
      right: 1,
      minWidth: 20,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.full,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.danger,
    },
  });
}
