import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { useAvatarEditor } from '../../hooks/profile/useAvatarEditor';
import { radius, spacing } from '../../styles/tokens';
import { Banner } from '../feedback/Banner';
import { FieldError } from '../forms/FieldError';
import { Dialog } from '../overlays/Dialog';
import { Sheet } from '../overlays/Sheet';
import { Avatar } from '../primitives/Avatar';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

function AvatarPreview({ isBusy }: { isBusy: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.preview}>
      <Avatar person={useCurrentUser()} size={112} />
      {isBusy && (
        <ActivityIndicator
          aria-label="Saving photo"
          size="large"
          color={colors.onGradient}
          style={[StyleSheet.absoluteFill, styles.busyOverlay, { backgroundColor: colors.scrim }]}
        />
      )}
    </View>
  );
}

function CameraDeniedBanner(): ReactElement {
  const { openSystemSettings } = useServices();
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      title="Camera access is off"
      message="Allow it to take a photo, or choose one from your library."
      actions={[{ label: 'Open system settings', onPress: () => void openSystemSettings() }]}
    />
  );
}

export function AvatarSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { avatarUrl } = useCurrentUser();
  const editor = useAvatarEditor(onClose);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false);
    editor.removeAvatar();
  }

  return (
    <>
      <Sheet title="Profile photo" onClose={onClose}>
        <AvatarPreview isBusy={editor.isBusy} />
        {editor.errorCode === 'camera_denied' ? <CameraDeniedBanner /> : <FieldError message={editor.errorMessage} />}
        <RowGroup>
          <ListRow icon="image-outline" label="Choose from library" onPress={() => editor.pickAvatar('library')} />
          <ListRow icon="camera-outline" label="Take a photo" onPress={() => editor.pickAvatar('camera')} />
          {avatarUrl !== null && (
            <ListRow
              icon="trash-can-outline"
              label="Remove photo"
              isDestructive
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </RowGroup>
      </Sheet>
      {isConfirmingRemoval && (
        <Dialog
          title="Remove your photo?"
          message="Your team will see your initials instead."
          actions={[{ label: 'Remove', variant: 'destructive', onPress: confirmRemoval }]}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', marginBottom: spacing.sm },
  busyOverlay: { borderRadius: radius.full },
});
