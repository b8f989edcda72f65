import { ImageViewerScreen } from '../../screens/attachments/ImageViewerScreen';
import { Stack } from '../Stack';

export type AttachmentRoutes = {
  ImageViewer: { taskId: string; attachmentId: string };
};

/** A full-screen back swipe would conflict with panning and paging, so only the edge swipe closes the viewer. */
const VIEWER_OPTIONS = { animation: 'fade', animationDuration: 200, fullScreenGestureEnabled: false } as const;

export const attachmentScreens = (
  <Stack.Screen name="ImageViewer" component={ImageViewerScreen} options={VIEWER_OPTIONS} />
);
