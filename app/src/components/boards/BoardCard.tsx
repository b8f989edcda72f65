import { useNavigation } from '@react-navigation/native';
import { toLocalDate, type BoardSummary } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { useLineLimit } from '../../hooks/layout/useLineLimit';
import { formatCount } from '../../services/formatting/formatCount';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AvatarStack } from '../primitives/AvatarStack';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { BoardBadge } from './BoardBadge';
import { BoardProgressBar } from './BoardProgressBar';
import { RolePill } from './RolePill';

function DeadlineSummary({ summary }: { summary: BoardSummary }): ReactElement | null {
  const { formatter, timeZone } = useAccountTime();
  if (summary.overdueTaskCount > 0) {
    return <Pill label={`${summary.overdueTaskCount} overdue`} tone="danger" icon="alert-circle" />;
  }
  if (!summary.nextDueAt) {
    return null;
  }
  const dueDate = toLocalDate(summary.nextDueAt, timeZone);
  return (
    <Text variant="detail" color="onSurfaceVariant">
      Next due {formatter.findRelativeDayName(dueDate)?.toLowerCase() ?? formatter.formatRelativeDate(dueDate)}
    </Text>
  );
}

export const BoardCard = memo(function BoardCard({ summary }: { summary: BoardSummary }): ReactElement {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { userId } = useSession();
  const { board, members, taskCounts, overdueTaskCount } = summary;
  const openTaskText = formatCount(summary.openTaskCount, 'open task');
  const isLargeFontScale = useIsLargeFontScale();
  const nameLineLimit = useLineLimit(2);
  const rolePill = <RolePill isOwner={board.ownerId === userId} />;

  return (
    <Touchable
      label={`${board.name}, ${openTaskText}`}
      accessibilityHint={`${formatCount(members.length, 'member')}, ${overdueTaskCount} overdue`}
      onPress={() => navigation.navigate('Workspace', { boardId: board.id })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <BoardBadge board={board} size={46} />
        <View style={styles.titles}>
          <Text variant="cardTitle" numberOfLines={nameLineLimit}>
            {board.name}
          </Text>
          <Text variant="detail" color="onSurfaceVariant">
            {openTaskText}
          </Text>
        </View>
        {!isLargeFontScale && rolePill}
      </View>
      <BoardProgressBar taskCounts={taskCounts} />
      <View style={styles.footer}>
        <AvatarStack members={members} />
        {isLargeFontScale && rolePill}
        {!board.archived && <DeadlineSummary summary={summary} />}
      </View>
    </Touchable>
  );
});

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: spacing.md, marginBottom: spacing.md, padding: spacing.lg, borderRadius: radius.large },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
  });
}
