import type { Task } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAddAttachment } from '../../hooks/attachments/useAddAttachment';
import type { PhotoSource } from '../../services/files/FileServices';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { Sheet } from '../overlays/Sheet';
import { ListRow } from '../rows/ListRow';

export function AddAttachmentButtons({ task }: { task: Task }): ReactElement {
  const { openSystemSettings } = useServices();
  const { isBusy, isCameraDenied, addPhoto, addFile, clearError } = useAddAttachment({
    boardId: task.boardId,
    taskId: task.id,
  });
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const buttonProps = { variant: 'link', isDisabled: isBusy, style: styles.button } as const;

  function pickPhoto(source: PhotoSource): void {
    setIsPhotoSheetOpen(false);
    addPhoto(source);
  }

  return (
    <View style={styles.buttons}>
      <Button {...buttonProps} label="Add photo" icon="camera-outline" onPress={() => setIsPhotoSheetOpen(true)} />
      <Button {...buttonProps} label="Add file" icon="paperclip" onPress={addFile} />
      {isPhotoSheetOpen && (
        <Sheet title="Add photo" onClose={() => setIsPhotoSheetOpen(false)}>
          <View>
            <ListRow icon="image-outline" label="Choose from library" onPress={() => pickPhoto('library')} />
            <ListRow icon="camera-outline" label="Take a photo" onPress={() => pickPhoto('camera')} />
          </View>
        </Sheet>
      )}
      {isCameraDenied && (
        <Dialog
          title="Camera access is off"
          message="Allow it in your phone’s settings, or choose a photo from your library."
          actions={[{ label: 'Open system settings', onPress: () => void openSystemSettings().then(clearError) }]}
          closeLabel="Not now"
          onClose={clearError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: spacing.xs },
  button: { flexGrow: 1 },
});
