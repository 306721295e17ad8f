import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findStagedNames } from '../../sync/stagedNames';
import type { OutboxItem } from '../../sync/types';
import { joinDetails } from '../../utils/text';
import { formatRelativeDateTime } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { RefusalActions } from './RefusalActions';
import { SendProgress } from './SendProgress';
import { useOpenItem } from './useOpenItem';

interface OutboxRowProps {
  item: OutboxItem;
  now: Date;
  onDiscard(item: OutboxItem): void;
}

/** Memoised, so that sending one item of a backlog renders only its row. */
export const OutboxRow = memo(function OutboxItemRow({ item, now, onDiscard }: OutboxRowProps) {
  const { t } = useTranslation();
  const openItem = useOpenItem(item);
  const discardItem = () => onDiscard(item);
  const photoCount = findStagedNames(item.body).length;
  return (
    <View>
      <ListRow
        title={item.title}
        subtitle={item.subtitle}
        onPress={openItem}
        leading={<ModuleIllustration moduleKey={item.moduleKey} size={44} />}
        badge={
          item.status === 'sent' && (
            <Badge tone="success" icon="check" label={t('sync.states.sent')} />
          )
        }
      >
        <AppText variant="caption" color="foreground-muted">
          {joinDetails(
            t(`sync.kinds.${item.kind}`),
            formatRelativeDateTime(item.submittedAt, now),
            photoCount > 0 && t('sync.photoCount', { count: photoCount }),
          )}
        </AppText>
      </ListRow>
      {item.status === 'waiting' && <SendProgress item={item} onDiscard={discardItem} />}
      {item.status === 'refused' && <RefusalActions item={item} onDiscard={discardItem} />}
      {item.status === 'sent' && <MissingPhotosNotice item={item} />}
    </View>
  );
});
