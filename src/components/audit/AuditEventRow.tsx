import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import type { AuditEvent } from '../../api/generatedApi';
import type { Tone } from '../../theme/tones';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { getOpenRecordAction } from './auditRoute';

const ROW_CLASSES = 'flex-row items-center gap-3 px-4 py-3';

interface EventStyle {
  icon: IconName;
  tone: Tone;
}

const ACTION_STYLES: Record<AuditEvent['action'], EventStyle> = {
  created: { icon: 'plus', tone: 'primary' },
  updated: { icon: 'pencil-outline', tone: 'neutral' },
  deleted: { icon: 'trash-can-outline', tone: 'danger' },
  completed: { icon: 'check', tone: 'success' },
  skipped: { icon: 'debug-step-over', tone: 'warning' },
  assigned: { icon: 'account-arrow-left-outline', tone: 'primary' },
  closed: { icon: 'lock-outline', tone: 'success' },
  reopened: { icon: 'lock-open-variant-outline', tone: 'warning' },
  approved: { icon: 'check-decagram-outline', tone: 'success' },
  renewed: { icon: 'autorenew', tone: 'success' },
  invited: { icon: 'account-plus-outline', tone: 'primary' },
  removed: { icon: 'account-remove-outline', tone: 'danger' },
  left: { icon: 'logout', tone: 'warning' },
  exported: { icon: 'file-export-outline', tone: 'neutral' },
};

const FAILED_CHECK_STYLE: EventStyle = { icon: 'alert-circle-outline', tone: 'danger' };

interface AuditEventRowProps {
  event: AuditEvent;
  showsPark: boolean;
}

/** Unlike a ListRow, it never truncates its text. */
export function AuditEventRow({ event, showsPark }: AuditEventRowProps) {
  const navigation = useNavigation();
  const openAction = getOpenRecordAction(event);
  const content = (
    <>
      <View className="self-start">
        <IconTile {...(event.isFailedCheck ? FAILED_CHECK_STYLE : ACTION_STYLES[event.action])} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText color="foreground-muted">
          {event.actorName} {event.actionText}{' '}
          <AppText variant="bodyStrong">{event.entityLabel}</AppText>
        </AppText>
        {event.detail ? <AppText variant="caption">{event.detail}</AppText> : null}
        <AppText variant="caption" color="foreground-muted">
          {joinDetails(formatTime(event.createdAt), showsPark && event.parkName)}
        </AppText>
      </View>
    </>
  );

  return openAction ? (
    <Pressable
      role="button"
      onPress={() => navigation.dispatch(openAction)}
      className={clsx(ROW_CLASSES, 'active:bg-surface-muted')}
    >
      {content}
      <Icon name="chevron-right" />
    </Pressable>
  ) : (
    <View accessible className={ROW_CLASSES}>
      {content}
    </View>
  );
}
