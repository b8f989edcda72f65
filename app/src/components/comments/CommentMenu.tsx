import type { TaskComment } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommentActions } from '../../hooks/comments/useCommentActions';
import { Dialog } from '../overlays/Dialog';
import { Sheet } from '../overlays/Sheet';
import { ListRow } from '../rows/ListRow';

interface CommentMenuProps {
  comment: TaskComment;
  canChange: boolean;
  onClose: () => void;
}

export function CommentMenu({ comment, canChange, onClose }: CommentMenuProps): ReactElement {
  const { copyComment, startEdit, deleteComment } = useCommentActions(comment);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function handleCopy(): void {
    onClose();
    void copyComment();
  }

  function handleEdit(): void {
    onClose();
    startEdit();
  }

  function handleDelete(): void {
    onClose();
    deleteComment();
  }

  if (isConfirmingDelete) {
    return (
      <Dialog
        title="Delete this comment?"
        message="It will be removed for everyone on the board. This can’t be undone."
        actions={[{ label: 'Delete', variant: 'destructive', onPress: handleDelete }]}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Comment options" onClose={onClose}>
      <View>
        <ListRow label="Copy text" icon="content-copy" hasChevron={false} onPress={handleCopy} />
        {canChange && (
          <>
            <ListRow label="Edit comment" icon="pencil-outline" hasChevron={false} onPress={handleEdit} />
            <ListRow
              label="Delete comment"
              icon="trash-can-outline"
              isDestructive
              onPress={() => setIsConfirmingDelete(true)}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}
