import { useTranslation } from 'react-i18next';
import { type CommentParentType, useCreateCommentMutation } from '../../api/generatedApi';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { DiscardGuard } from '../form/DiscardGuard';
import { type CommentContent, CommentInput } from './CommentInput';
import { useMentionInput } from './useMentionInput';

export interface CommentParent {
  parentType: CommentParentType;
  parentId: string;
  parkId: string;
}

interface CommentComposerProps extends CommentParent {
  onSent(commentId: string): void;
}

export function CommentComposer({ parkId, onSent, ...parent }: CommentComposerProps) {
  const { t } = useTranslation();
  const [createComment] = useCreateCommentMutation();
  const input = useMentionInput(parkId);
  const sendRequest = useIdempotentRequest((content: CommentContent, clientId) =>
    createComment({ body: { ...parent, ...content, clientId } }).unwrap(),
  );

  async function sendComment(content: CommentContent) {
    const comment = await sendRequest(content);
    // Keeps whatever was typed while the request was running.
    input.setText(text => text.replace(content.body, '').trimStart());
    onSent(comment.id);
  }

  return (
    <>
      <CommentInput
        input={input}
        label={t('comments.write')}
        submitLabel={t('comments.send')}
        onSubmit={sendComment}
      />
      <DiscardGuard hasUnsavedChanges={input.text.trim() !== ''} />
    </>
  );
}
