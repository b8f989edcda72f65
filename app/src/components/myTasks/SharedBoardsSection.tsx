import { useNavigation } from '@react-navigation/native';
import { listMemberBoards, type Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useData } from '../../hooks/data/useData';
import { spacing } from '../../styles/tokens';
import { BoardBadge } from '../boards/BoardBadge';
import { Section } from '../layout/Section';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

function SharedBoardButton({ board, userId }: { board: Board; userId: string }): ReactElement {
  const navigation = useNavigation();
  const { card } = useTheme();
  const roleLabel = board.ownerId === userId ? 'Owner' : 'Member';
  const detail = board.archived ? `${roleLabel} · Archived` : roleLabel;

  return (
    <Touchable
      label={`${board.name}, ${detail}`}
      onPress={() => navigation.navigate('Workspace', { boardId: board.id })}
      style={[card, styles.board]}
    >
      <BoardBadge board={board} />
      <View style={styles.labels}>
        <Text variant="detailStrong" numberOfLines={1}>
          {board.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

/** The boards that the user shares with `userId`, with the role of `userId` on each. */
export function SharedBoardsSection({ userId }: { userId: string }): ReactElement {
  const boards = useData((data) => listMemberBoards(data, userId));
  return (
    <View style={styles.section}>
      <Section label="Boards in common" trailingLabel={String(boards.length)}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.boards}
        >
          {boards.map((board) => (
            <SharedBoardButton key={board.id} board={board} userId={userId} />
          ))}
        </ScrollView>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  scrollView: { marginHorizontal: -spacing.gutter },
  boards: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  board: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { maxWidth: 180 },
});
