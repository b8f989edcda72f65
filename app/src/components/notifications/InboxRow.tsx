import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useLineLimit } from '../../hooks/layout/useLineLimit';
import type { InboxItem } from '../../hooks/notifications/useInbox';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { InboxEntryIcon } from './InboxEntryIcon';

interface InboxRowProps {
  item: InboxItem;
  onOpen: () => void;
  onMarkRead: () => void;
}

export function InboxRow({ item, onOpen, onMarkRead }: InboxRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const titleLineLimit = useLineLimit(2);
  const { notification, task, board, description, timeText, dayHeading } = item;
  const isUnread = notification.readAt === null;

  return (
    <View style={styles.row}>
      {dayHeading !== null && (
        <Text variant="label" color="onSurfaceVariant" role="heading" style={styles.dayHeading}>
          {dayHeading}
        </Text>
      )}
      <View>
        <Touchable
          label={[task.title, description, board.name, timeText, isUnread ? 'unread' : 'read'].join(', ')}
          onPress={onOpen}
          style={styles.card}
        >
          <InboxEntryIcon entry={item} />
          <View style={styles.body}>
            <Text variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={titleLineLimit} style={styles.title}>
              {task.title}
            </Text>
            <Text variant="detail" color={isUnread ? 'onSurface' : 'onSurfaceVariant'}>
              {description}
            </Text>
            <View style={styles.footer}>
              <Pill label={board.name} tone={board.color} />
              <Text variant="caption" color="onSurfaceVariant" isTabular>
                {timeText}
              </Text>
            </View>
          </View>
        </Touchable>
        {isUnread && (
          <Touchable label={`Mark as read: ${task.title}`} onPress={onMarkRead} style={styles.markReadButton}>
            <View style={styles.unreadDot} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

function createStyles({ colors, card }: Theme) {
  return StyleSheet.create({
    row: { gap: spacing.sm, paddingTop: spacing.sm },
    dayHeading: { paddingTop: spacing.sm },
    card: { ...card, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
    body: { flex: 1, gap: 2 },
    title: { paddingRight: spacing.xl },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingTop: spacing.xs,
    },
    markReadButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    unreadDot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
  });
}
