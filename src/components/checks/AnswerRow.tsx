import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsExtraCompact } from '../../hooks/useIsExtraCompact';
import { type AnsweredItem, formatAnswer, formatRange } from '../../utils/answers';
import { AppText } from '../common/AppText';
import { PhotoGallery } from '../photos/PhotoGallery';
import { AnswerBadge } from './AnswerBadge';

interface AnswerRowProps {
  answeredItem: AnsweredItem;
  showsPhotos?: boolean;
}

/** A read-only answer beside its question and limits. */
export function AnswerRow({ answeredItem, showsPhotos = false }: AnswerRowProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isExtraCompact = useIsExtraCompact();
  const { item, answer, failure } = answeredItem;
  const range = formatRange(item);
  const isStacked = isExtraCompact || (item.kind === 'text' && Boolean(answer?.value));
  const passingColor = answer && !answer.notApplicable ? 'foreground' : 'foreground-muted';
  return (
    <View className="gap-1.5 px-4 py-3">
      <View accessible className={isStacked ? 'gap-0.5' : 'flex-row justify-between gap-4'}>
        <View className="shrink">
          <AppText>{item.label}</AppText>
          {range ? (
            <AppText variant="caption" color="foreground-muted">
              {t('checks.range.expected', { range })}
            </AppText>
          ) : null}
        </View>
        <View className={isStacked ? undefined : 'max-w-[55%] items-end gap-1'}>
          <AppText variant="bodyStrong" color={failure ? 'danger' : passingColor}>
            {formatAnswer(answeredItem)}
          </AppText>
          {failure && !isCompact && <AnswerBadge {...answeredItem} />}
        </View>
      </View>
      {failure && isCompact && (
        <View className="flex-row">
          <AnswerBadge {...answeredItem} />
        </View>
      )}
      {answer?.actionNote ? (
        <View className="rounded-control bg-surface-muted px-3 py-2">
          <AppText variant="caption">
            {t('checks.answers.actionTaken', { note: answer.actionNote })}
          </AppText>
        </View>
      ) : null}
      {showsPhotos && answer?.photoIds && <PhotoGallery photoIds={answer.photoIds} />}
    </View>
  );
}
