import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SupportMessage } from '../../api/generatedApi';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { AppText } from '../common/AppText';

export function MessageBubble({ message: { author, body, at } }: { message: SupportMessage }) {
  const { t } = useTranslation();
  const isOwn = author === 'user';
  return (
    <View accessible className={clsx('gap-1', isOwn ? 'items-end pl-12' : 'items-start pr-12')}>
      <View
        className={clsx(
          'max-w-full rounded-card px-3.5 py-2.5',
          isOwn ? 'rounded-br bg-action' : 'rounded-bl border border-border bg-surface',
        )}
      >
        <AppText selectable color={isOwn ? 'on-brand' : 'foreground'}>
          {body}
        </AppText>
      </View>
      <AppText variant="caption" color="foreground-muted" className="px-1">
        {joinDetails(t(`support.authors.${author}`), formatTime(at))}
      </AppText>
    </View>
  );
}
