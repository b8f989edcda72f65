import { TASK_STATUSES, type TrelloPreview } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLORS, STATUS_LABELS } from '../../../config/taskLabels';
import { useTheme, useThemedStyles } from '../../../context/ThemeContext';
import { useIsLargeFontScale } from '../../../hooks/layout/useIsLargeFontScale';
import { formatCount } from '../../../services/formatting/formatCount';
import { getToneBackground, type Theme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { Text } from '../../primitives/Text';
import { countCards } from './countCards';
import { STATUS_TONES } from './statusTones';

/** Shows how many cards the current mapping puts in each column. */
export function BoardPreviewCard({ preview: { boardName, lists } }: { preview: TrelloPreview }): ReactElement {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <View style={styles.card}>
      <Text variant="section" role="heading">
        {boardName}
      </Text>
      <Text variant="detail" color="onSurfaceVariant">
        {formatCount(countCards(lists), 'open card')} in {formatCount(lists.length, 'list')}
      </Text>
      <View style={styles.columns}>
        {TASK_STATUSES.map((status) => (
          <View
            key={status}
            accessible
            style={[
              styles.column,
              isLargeFontScale && styles.halfWidthColumn,
              { backgroundColor: getToneBackground(theme, STATUS_TONES[status]) },
            ]}
          >
            <Text variant="section" color={STATUS_COLORS[status]} isTabular>
              {countCards(lists.filter((list) => list.status === status))}
            </Text>
            <Text variant="captionStrong" color={STATUS_COLORS[status]} isCentered>
              {STATUS_LABELS[status]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, padding: spacing.lg, borderRadius: radius.large },
    columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.md },
    column: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderRadius: radius.medium,
    },
    halfWidthColumn: { flexBasis: '45%' },
  });
}
