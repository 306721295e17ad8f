import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Notice } from '../common/Notice';
import { SectionHeading } from '../common/SectionHeading';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { FormBody } from '../form/FormBody';
import { CommentComposer, type CommentParent } from './CommentComposer';
import { CommentList } from './CommentList';

const POLLING_INTERVAL_MS = 5000;
/** The server's limit, so one page holds the whole thread. */
const MAX_THREAD_LENGTH = 500;

interface ThreadLayoutProps extends CommentParent, PropsWithChildren {
  /** If set, the thread is read-only and this says why. */
  readOnlyMessage?: string;
  onRefresh(): Promise<unknown>;
}

/** The body of a record's screen: `children`, then its comments, with the composer at the bottom. */
export function ThreadLayout({
  readOnlyMessage,
  onRefresh,
  children,
  ...parent
}: ThreadLayoutProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isReadOnly = readOnlyMessage !== undefined;
  const query = useApiQuery(
    api.endpoints.listComments,
    { parentType: parent.parentType, parentId: parent.parentId, limit: MAX_THREAD_LENGTH },
    { pollingInterval: isFocused && !isReadOnly ? POLLING_INTERVAL_MS : 0 },
  );
  const [sentCommentId, setSentCommentId] = useState<string>();
  const comments = query.data?.items ?? [];

  return (
    <FormBody
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      footer={!isReadOnly && <CommentComposer {...parent} onSent={setSentCommentId} />}
    >
      <View className="gap-3">
        {children}
        <SectionHeading title={t('comments.title')} />
        <CommentList
          comments={comments}
          parkId={parent.parkId}
          isReadOnly={isReadOnly}
          revealedId={sentCommentId}
          onRevealed={() => setSentCommentId(undefined)}
        />
        {comments.length === 0 && !(isReadOnly && query.data) && (
          <SectionPlaceholder
            query={query}
            icon="comment-text-outline"
            emptyMessage={t('comments.empty')}
            offlineMessage={t('comments.notSaved')}
            errorMessage={t('comments.unavailable')}
          />
        )}
        {isReadOnly && <Notice tone="neutral" icon="lock-outline" message={readOnlyMessage} />}
      </View>
    </FormBody>
  );
}
