import type { InboxEntry } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { InboxRow } from '../../components/notifications/InboxRow';
import { PermissionBanner } from '../../components/notifications/PermissionBanner';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import { useInbox } from '../../hooks/notifications/useInbox';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';

/** Within this many points of the top, the list scrolls up to reveal a new entry. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

export function InboxScreen({ navigation }: StackScreenProps<'Inbox'>): ReactElement {
  const { items, unreadCount, markRead, markAllRead } = useInbox();
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const permission = useNotificationPermission();
  const pullToRefresh = usePullToRefresh();
  const bottomInset = useBottomInset();

  function openEntry(entry: InboxEntry): void {
    navigation.navigate('TaskDetail', { boardId: entry.board.id, taskId: entry.task.id, commentId: entry.comment?.id });
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Inbox"
          subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
          action={unreadCount > 0 && <IconButton icon="check-all" label="Mark all as read" onPress={markAllRead} />}
        />
      }
    >
      <VirtualList
        {...pullToRefresh}
        data={items}
        keyExtractor={({ notification }) => notification.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg + bottomInset }}
        renderItem={({ item }) => (
          <InboxRow item={item} onOpen={() => openEntry(item)} onMarkRead={() => markRead(item)} />
        )}
        ListHeaderComponent={permission.status === 'granted' ? null : PermissionBanner}
        ListHeaderComponentStyle={styles.topSpacing}
        ListEmptyComponent={
          <View style={styles.topSpacing}>
            {hasCompleteCopy ? (
              <EmptyState
                icon="bell-check-outline"
                title="You’re all caught up"
                message="Assignments, comments and reminders about your tasks will appear here."
              >
                <Button
                  label="Go to Boards"
                  variant="secondary"
                  isCompact
                  onPress={() => navigation.popTo('Tabs', { screen: 'Boards' })}
                />
              </EmptyState>
            ) : (
              <Skeleton />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpacing: { paddingTop: spacing.lg },
});
