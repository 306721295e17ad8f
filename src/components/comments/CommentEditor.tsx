import { useTranslation } from 'react-i18next';
import { type Comment, useUpdateCommentMutation } from '../../api/generatedApi';
import { CommentInput } from './CommentInput';
import { useMentionInput } from './useMentionInput';

interface CommentEditorProps {
  comment: Comment;
  parkId: string;
  onSaved(): void;
}

export function CommentEditor({ comment, parkId, onSaved }: CommentEditorProps) {
  const { t } = useTranslation();
  const [updateComment] = useUpdateCommentMutation();
  const input = useMentionInput(parkId, comment.body, comment.mentions);
  return (
    <CommentInput
      input={input}
      label={t('comments.edit')}
      submitLabel={t('comments.save')}
      onSubmit={body => updateComment({ id: comment.id, body }).unwrap().then(onSaved)}
    />
  );
}
