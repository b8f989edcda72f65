import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { BoardAccess } from '../../hooks/boards/useBoardAccess';
import { useBoardActions } from '../../hooks/boardSettings/useBoardActions';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { BoardBadge } from '../boards/BoardBadge';
import { Section } from '../layout/Section';
import { ColorPicker } from '../pickers/ColorPicker';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { RenameBoardSheet } from './RenameBoardSheet';

export function BoardIdentitySection({ access }: { access: BoardAccess }): ReactElement {
  const { board, isOwner, canEditBoard } = access;
  const styles = useThemedStyles(createStyles);
  const { setColor } = useBoardActions(board);
  const [isRenaming, setIsRenaming] = useState(false);
  const isLargeFontScale = useIsLargeFontScale();
  const heading = (
    <>
      {!isLargeFontScale && <BoardBadge board={board} size={52} />}
      <View style={styles.titles}>
        <Text variant="section">{board.name}</Text>
        <Text variant="detail" color="onSurfaceVariant">
          {isOwner ? 'You own this board' : 'Only its owner can rename it or invite people'}
        </Text>
      </View>
    </>
  );

  if (!canEditBoard) {
    return <View style={styles.card}>{heading}</View>;
  }
  return (
    <>
      <Touchable label={`Rename ${board.name}`} onPress={() => setIsRenaming(true)} style={styles.card}>
        {heading}
        <Icon name="pencil-outline" size={22} color="accent" />
      </Touchable>
      <Section label="Colour">
        <ColorPicker value={board.color} onChange={setColor} />
      </Section>
      {isRenaming && <RenameBoardSheet board={board} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: {
      ...card,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.large,
    },
    titles: { flex: 1 },
  });
}
