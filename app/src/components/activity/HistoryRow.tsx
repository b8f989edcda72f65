import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Avatar } from '../primitives/Avatar';
import type { Person } from './getPerson';

interface HistoryRowProps {
  person: Person;
  isLast: boolean;
  children: ReactNode;
}

/** The frame of an activity or a comment: an avatar, and a line that leads to the next row. */
export function HistoryRow({ person, isLast, children }: HistoryRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatarColumn}>
        <Avatar person={person} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    avatarColumn: { alignItems: 'center' },
    connector: {
      flex: 1,
      width: 2,
      marginVertical: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    body: { flex: 1, paddingBottom: spacing.md },
  });
}
