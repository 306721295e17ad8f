import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CommentParentType,
  type UpdateCommentApiArg,
  useCreateCommentMutation,
} from '../../api/generatedApi';
import { createClientId } from '../../sync/clientId';
import { DiscardGuard } from '../form/DiscardGuard';
import { CommentInput } from './CommentInput';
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
  // A retry of the same text reuses its clientId, so a lost response cannot duplicate a comment.
  const lastAttempt = useRef<{ body: string; clientId: string }>(undefined);

  async function sendComment({ body, mentionIds }: UpdateCommentApiArg['body']) {
    if (lastAttempt.current?.body !== body) {
      lastAttempt.current = { body, clientId: createClientId() };
    }
    const comment = await createComment({
      body: { ...parent, ...lastAttempt.current, mentionIds },
    }).unwrap();
    lastAttempt.current = undefined;
    // Keeps whatever was typed while the request was running.
    input.setText(text => (text.startsWith(body) ? text.slice(body.length).trimStart() : text));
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
