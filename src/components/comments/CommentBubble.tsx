import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Comment } from '../../api/generatedApi';
import { splitByMentions } from '../../utils/mentions';
import { joinDetails } from '../../utils/text';
import { formatRelativeDateTime } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { useRevealOnLayout } from '../form/useRevealOnLayout';

interface CommentBubbleProps {
  comment: Comment;
  isOwn: boolean;
  now: Date;
  onPress?(): void;
  /** If set, the bubble scrolls into view once laid out, then calls this. */
  onRevealed?(): void;
}

export function CommentBubble({ comment, isOwn, now, onPress, onRevealed }: CommentBubbleProps) {
  const { t } = useTranslation();
  const revealProps = useRevealOnLayout(onRevealed);

  return (
    <View {...revealProps} className={clsx('flex-row gap-2', isOwn ? 'justify-end pl-12' : 'pr-6')}>
      {!isOwn && <Avatar name={comment.authorName} size={36} />}
      <Pressable
        role={onPress ? 'button' : 'group'}
        accessibilityHint={onPress && t('comments.actionsHint')}
        onPress={onPress}
        className={clsx(
          'shrink gap-1',
          isOwn ? 'items-end' : 'items-start',
          onPress ? 'active:opacity-70' : 'active:opacity-100',
        )}
      >
        <View
          className={clsx(
            'max-w-full rounded-card px-3.5 py-2.5',
            isOwn ? 'rounded-br bg-action' : 'rounded-tl border border-border bg-surface',
          )}
        >
          <AppText color={isOwn ? 'on-brand' : 'foreground'}>
            {splitByMentions(comment.body, comment.mentions).map(({ text, mention }, index) =>
              mention ? (
                <AppText key={index} variant="bodyStrong" color={isOwn ? 'on-brand' : 'primary'}>
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        </View>
        <View className="max-w-full flex-row items-center gap-1">
          <AppText variant="caption" color="foreground-muted" className="shrink">
            {joinDetails(
              isOwn ? t('comments.you') : comment.authorName,
              formatRelativeDateTime(comment.createdAt, now),
              comment.editedAt && t('comments.edited'),
            )}
          </AppText>
          {onPress && <Icon name="dots-horizontal" size={18} />}
        </View>
      </Pressable>
    </View>
  );
}
