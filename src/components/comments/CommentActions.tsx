import { useTranslation } from 'react-i18next';
import { type Comment, useDeleteCommentMutation } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { type SheetController, useSheet } from '../../hooks/useSheet';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';
import { CommentEditor } from './CommentEditor';

interface CommentActionsProps {
  sheet: SheetController;
  comment: Comment;
  parkId: string;
}

export function CommentActions({ sheet, comment, parkId }: CommentActionsProps) {
  const { t } = useTranslation();
  const { member } = useMembership();
  const [deleteComment] = useDeleteCommentMutation();
  const editSheet = useSheet();
  const deleteSheet = useSheet();
  return (
    <>
      <ActionSheet
        sheet={sheet}
        title={t('comments.actionsTitle', { name: comment.authorName })}
        actions={[
          comment.authorId === member.userId && {
            label: t('comments.edit'),
            icon: 'pencil-outline',
            onPress: editSheet.open,
          },
          {
            label: t('comments.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <Sheet sheet={editSheet} title={t('comments.edit')}>
        <CommentEditor
          key={comment.id}
          comment={comment}
          parkId={parkId}
          onSaved={editSheet.close}
        />
      </Sheet>
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('comments.deleteTitle')}
        message={t('comments.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteComment({ id: comment.id }).unwrap()}
      />
    </>
  );
}
