import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import type { ImportUpload } from '../../hooks/imports/useImportRequest';
import { formatByteCount } from '../../services/formatting/formatByteCount';
import { spacing } from '../../styles/tokens';
import { ProgressBar } from '../feedback/ProgressBar';
import { Text } from '../primitives/Text';
import { IconTile } from '../rows/IconTile';

export function ImportProgress({ file, progress }: ImportUpload): ReactElement {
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
      style={styles.progress}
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

const styles = StyleSheet.create({
  progress: { gap: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
