import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import type { ImportUpload } from '../../hooks/imports/useImportRequest';
import { formatByteCount } from '../../services/formatting/formatByteCount';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { ProgressBar } from '../feedback/ProgressBar';
import { Text } from '../primitives/Text';
import { IconTile } from '../rows/IconTile';

export function ImportProgress({ file, progress }: ImportUpload): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const percentage = Math.floor(progress * 100);
  const statusText =
    progress < 1 ? `Sending… ${percentage}% of ${formatByteCount(file.sizeBytes)}` : 'Reading the file…';

  return (
    <Animated.View
      entering={FadeIn}
      accessible
      role="progressbar"
      aria-label={`${file.name}, ${statusText}`}
      style={styles.card}
    >
      <View style={styles.row}>
        <IconTile icon="file-upload-outline" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="detail" color="onSurfaceVariant" isTabular>
            {statusText}
          </Text>
        </View>
        <ActivityIndicator color={colors.accent} aria-hidden />
      </View>
      <ProgressBar progress={progress} />
    </Animated.View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, gap: spacing.md, padding: spacing.lg, borderRadius: radius.large },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
  });
}
