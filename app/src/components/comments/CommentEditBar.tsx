import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { Dialog } from '../overlays/Dialog';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface CommentEditBarProps {
  hasUnsavedEdit: boolean;
  onCancel: () => void;
}

export function CommentEditBar({ hasUnsavedEdit, onCancel }: CommentEditBarProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <View style={styles.bar}>
      <Icon name="pencil-outline" size={17} color="accent" />
      <Text variant="detailStrong" color="accent" style={styles.title}>
        Editing your comment
      </Text>
      <IconButton
        icon="close"
        iconSize={20}
        color="onSurfaceVariant"
        label="Cancel editing"
        onPress={hasUnsavedEdit ? () => setIsConfirmingDiscard(true) : onCancel}
      />
      {isConfirmingDiscard && (
        <Dialog
          title="Discard your changes?"
          message="The comment stays as it was."
          actions={[{ label: 'Discard changes', variant: 'destructive', onPress: onCancel }]}
          closeLabel="Keep editing"
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    zIndex: 1,
  },
  title: { flex: 1 },
});
