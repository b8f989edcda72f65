import type { Member, TaskComment } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { getPerson } from '../activity/getPerson';
import { HistoryRow } from '../activity/HistoryRow';
import { Text } from '../primitives/Text';
import { CommentMenuButton } from './CommentMenuButton';
import { CommentText } from './CommentText';

interface CommentRowProps {
  comment: TaskComment;
  members: readonly Member[];
  isLast: boolean;
  isReadOnly: boolean;
}

export const CommentRow = memo(function CommentRow({
  comment,
  members,
  isLast,
  isReadOnly,
}: CommentRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { formatter } = useAccountTime();
  const author = getPerson(members, comment.authorId);
  const timeText = formatter.formatRelativeDateTime(comment.createdAt);

  return (
    <HistoryRow person={author} isLast={isLast}>
      <View style={styles.card}>
        <View accessible style={styles.header}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.authorName}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isTabular>
            {comment.editedAt === null ? timeText : `${timeText} · Edited`}
          </Text>
        </View>
        <CommentText text={comment.text} members={members} />
        <View style={styles.menuButton}>
          <CommentMenuButton comment={comment} authorName={author.displayName} isReadOnly={isReadOnly} />
        </View>
      </View>
    </HistoryRow>
  );
});

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10, borderTopLeftRadius: spacing.xs },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
      paddingRight: MIN_TOUCH_TARGET - spacing.md,
    },
    authorName: { flexShrink: 1 },
    menuButton: { position: 'absolute', top: 0, right: 0 },
  });
}
