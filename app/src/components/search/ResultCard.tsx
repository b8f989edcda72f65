import { listMissingTerms } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useLineLimit } from '../../hooks/layout/useLineLimit';
import type { Theme } from '../../styles/theme';
import { spacing, type TextVariant } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { HighlightedText } from './HighlightedText';

interface ResultCardProps {
  leading: ReactElement;
  title: string;
  titleVariant?: TextVariant;
  /** Shown only when a term is not in `title`. */
  body?: string | null;
  /** The parts of the last line. Falsy parts are omitted. */
  details: (string | false | null | undefined)[];
  terms: string[];
  onPress: () => void;
}

export function ResultCard({
  leading,
  title,
  titleVariant = 'bodyStrong',
  body,
  details,
  terms,
  onPress,
}: ResultCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const lineLimit = useLineLimit(2);
  const bodyTerms = listMissingTerms(title, terms);
  const detailParts = details.filter(Boolean);

  return (
    <Touchable label={[title, ...detailParts].join(', ')} onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.lines}>
        <HighlightedText text={title} terms={terms} variant={titleVariant} numberOfLines={lineLimit} />
        {body && bodyTerms.length > 0 ? (
          <HighlightedText
            text={body}
            terms={bodyTerms}
            variant="detail"
            color="onSurfaceVariant"
            numberOfLines={lineLimit}
          />
        ) : null}
        <Text variant="detail" color="onSurfaceVariant" numberOfLines={lineLimit}>
          {detailParts.join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: {
      ...card,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginBottom: spacing.sm,
      padding: spacing.md,
    },
    lines: { flex: 1, gap: 2 },
  });
}
