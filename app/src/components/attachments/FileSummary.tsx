import { BYTES_PER_MEGABYTE, type Attachment } from '@weeklane/domain';
import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { getToneBackground, getToneForeground } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { getFileIcon, isViewableImage } from './fileTypes';

/** A thumbnail downloads the whole image, so a larger one shows its icon instead. */
const MAX_THUMBNAIL_SOURCE_BYTES = 10 * BYTES_PER_MEGABYTE;

interface FileThumbnailProps {
  file: Pick<Attachment, 'fileName' | 'mimeType' | 'sizeBytes'>;
  imageSource: ImageSource | string;
}

interface FileSummaryProps extends FileThumbnailProps {
  /** Shown under the name. */
  children: ReactNode;
}

function FileThumbnail({ file, imageSource }: FileThumbnailProps): ReactElement {
  const theme = useTheme();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const { icon, tone } = getFileIcon(file.mimeType);
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: getToneBackground(theme, tone) }]}>
      {!isImageLoaded && <Icon name={icon} size={24} color={getToneForeground(tone)} />}
      {isViewableImage(file) && file.sizeBytes <= MAX_THUMBNAIL_SOURCE_BYTES && (
        <Image source={imageSource} onLoad={() => setIsImageLoaded(true)} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

export function FileSummary({ file, imageSource, children }: FileSummaryProps): ReactElement {
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <View style={styles.summary}>
      <FileThumbnail file={file} imageSource={imageSource} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={isLargeFontScale ? undefined : 1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  labels: { flex: 1, gap: 2 },
  thumbnail: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
});
