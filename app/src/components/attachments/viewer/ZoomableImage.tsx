import type { Attachment } from '@weeklane/domain';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../../context/ThemeContext';
import { useAttachmentImageSource } from '../../../hooks/attachments/useAttachmentImageSource';
import { useImageGestures } from '../../../hooks/attachments/useImageGestures';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../feedback/EmptyState';
import { ScrollContent } from '../../layout/ScrollContent';

const FADE_DURATION_MS = 150;
const ZOOM_ACTIONS = [{ name: 'toggleZoom', label: 'Zoom in or out' }];

interface ZoomableImageProps {
  attachment: Attachment;
  onSwipe: (indexOffset: number) => void;
}

export function ZoomableImage({ attachment, onSwipe }: ZoomableImageProps): ReactElement {
  const { colors } = useTheme();
  const source = useAttachmentImageSource(attachment.id);
  const { gesture, imageStyle, onLayout, toggleZoom } = useImageGestures(onSwipe);
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (loadStatus === 'failed') {
    return (
      <ScrollContent>
        <EmptyState
          icon="image-off-outline"
          tone="warning"
          title="This photo didn’t load"
          message="Check your connection and try again."
        >
          <Button label="Try again" isCompact onPress={() => setLoadStatus('loading')} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={attachment.fileName}
        accessibilityActions={ZOOM_ACTIONS}
        onAccessibilityAction={toggleZoom}
        onLayout={onLayout}
        style={styles.viewport}
      >
        {loadStatus === 'loading' && <ActivityIndicator color={colors.onSurface} style={StyleSheet.absoluteFill} />}
        <Animated.View style={[styles.frame, imageStyle]}>
          <Image
            source={source}
            contentFit="contain"
            transition={FADE_DURATION_MS}
            onLoad={() => setLoadStatus('loaded')}
            onError={() => setLoadStatus('failed')}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  frame: { flex: 1 },
  /** Decodes at twice the viewport's size for sharp zooming. Android crashes on drawing a very large original. */
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
