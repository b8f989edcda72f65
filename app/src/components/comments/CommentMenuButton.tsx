import type { TaskComment } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import { IconButton } from '../controls/IconButton';
import { CommentMenu } from './CommentMenu';

interface CommentMenuButtonProps {
  comment: TaskComment;
  authorName: string;
  isReadOnly: boolean;
}

export function CommentMenuButton({ comment, authorName, isReadOnly }: CommentMenuButtonProps): ReactElement {
  const isAuthor = useSession().userId === comment.authorId;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        iconSize={20}
        color="onSurfaceVariant"
        label={isAuthor ? 'Options for your comment' : `Options for the comment by ${authorName}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CommentMenu comment={comment} canChange={isAuthor && !isReadOnly} onClose={() => setIsOpen(false)} />}
    </>
  );
}
