import { useState } from 'react';
import type { Comment } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import { CommentActions } from './CommentActions';
import { CommentBubble } from './CommentBubble';

interface CommentListProps {
  comments: Comment[];
  parkId: string;
  isReadOnly: boolean;
  /** The comment to scroll into view. */
  revealedId: string | undefined;
  onRevealed(): void;
}

export function CommentList({
  comments,
  parkId,
  isReadOnly,
  revealedId,
  onRevealed,
}: CommentListProps) {
  const { member, isManager } = useMembership();
  const now = useNow();
  const actionSheet = useSheet();
  const [selectedComment, setSelectedComment] = useState<Comment>();

  function selectComment(comment: Comment) {
    setSelectedComment(comment);
    actionSheet.open();
  }

  return (
    <>
      {comments.map(comment => {
        const isOwn = comment.authorId === member.userId;
        return (
          <CommentBubble
            key={comment.id}
            comment={comment}
            isOwn={isOwn}
            now={now}
            onPress={!isReadOnly && (isOwn || isManager) ? () => selectComment(comment) : undefined}
            onRevealed={comment.id === revealedId ? onRevealed : undefined}
          />
        );
      })}
      {selectedComment && (
        <CommentActions sheet={actionSheet} comment={selectedComment} parkId={parkId} />
      )}
    </>
  );
}
