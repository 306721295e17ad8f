import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TrainingRecord } from '../../api/generatedApi';
import { describeExpiry, getExpiryStatus } from '../../utils/expiry';
import { formatDate } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ExpiryBadge } from '../documents/ExpiryBadge';

interface TrainingRowProps {
  record: TrainingRecord;
  today: string;
  /** True in a list that covers several people. */
  showsHolder: boolean;
}

export function TrainingRow({ record, today, showsHolder }: TrainingRowProps) {
  const { id, course, memberName, completedOn, expiresOn, isSuperseded } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsRefresher = !isSuperseded && getExpiryStatus(expiresOn, today) !== 'valid';
  const dateText =
    isSuperseded || !expiresOn
      ? t('training.completedOn', { date: formatDate(completedOn) })
      : describeExpiry(expiresOn, today);
  const icon = record.certificate ? 'certificate-outline' : 'school-outline';
  return (
    <ListRow
      title={course}
      subtitle={showsHolder ? memberName : undefined}
      leading={showsHolder ? <Avatar name={memberName} size={44} /> : <IconTile icon={icon} />}
      badge={needsRefresher && <ExpiryBadge expiresOn={expiresOn} today={today} />}
      onPress={() => navigation.navigate('TrainingRecordDetail', { trainingRecordId: id })}
    >
      <AppText variant="caption" color="foreground-muted">
        {dateText}
      </AppText>
    </ListRow>
  );
}
