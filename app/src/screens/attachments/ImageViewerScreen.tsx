import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { isViewableImage } from '../../components/attachments/fileTypes';
import { ImagePager } from '../../components/attachments/viewer/ImagePager';
import { ImageViewerHeader } from '../../components/attachments/viewer/ImageViewerHeader';
import { ZoomableImage } from '../../components/attachments/viewer/ZoomableImage';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ThemeContext } from '../../context/ThemeContext';
import { useTaskFiles } from '../../hooks/attachments/useTaskFiles';
import type { StackScreenProps } from '../../navigation/routes';
import { DARK_THEME } from '../../styles/theme';

function RemovedImageScreen({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Screen header={<StackHeader title="Photo" isModal />}>
      <ScrollContent>
        <EmptyState
          icon="image-off-outline"
          title="This photo is no longer available"
          message="The photo or its task was removed."
        >
          <Button label="Go back" isCompact onPress={onClose} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/** Pages through a task's images. It is dark in both themes. */
export function ImageViewerScreen({ navigation, route }: StackScreenProps<'ImageViewer'>): ReactElement {
  const isFocused = useIsFocused();
  const images = useTaskFiles(route.params.taskId).attachments.filter(isViewableImage);
  const imageIndex = images.findIndex(({ id }) => id === route.params.attachmentId);
  const image = images[imageIndex];

  function showAdjacentImage(indexOffset: number): void {
    const adjacentImage = images[imageIndex + indexOffset];
    if (adjacentImage) {
      navigation.setParams({ attachmentId: adjacentImage.id });
    }
  }

  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {image ? (
        <Screen header={<ImageViewerHeader attachment={image} />}>
          <ZoomableImage key={image.id} attachment={image} onSwipe={showAdjacentImage} />
          {images.length > 1 && (
            <ImagePager imageIndex={imageIndex} imageCount={images.length} onStep={showAdjacentImage} />
          )}
        </Screen>
      ) : (
        <RemovedImageScreen onClose={() => navigation.goBack()} />
      )}
    </ThemeContext>
  );
}
