import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Trainee } from '../../api/generatedApi';
import { EXPIRY_TONES } from '../../utils/expiry';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

function countCourses({ counts }: Trainee): number {
  return counts.expired + counts.expiring + counts.valid;
}

const ALERT_STATUSES = ['expired', 'expiring'] as const;

export function TraineeRow({ trainee }: { trainee: Trainee }) {
  const { id, displayName, role, counts } = trainee;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = ALERT_STATUSES.find(candidate => counts[candidate] > 0);
  return (
    <ListRow
      title={displayName}
      subtitle={joinDetails(
        t(`common.roles.${role}`),
        t('training.people.courseCount', { count: countCourses(trainee) }),
      )}
      leading={<Avatar name={displayName} size={44} />}
      badge={
        status && (
          <Badge
            tone={EXPIRY_TONES[status]}
            label={t(`training.people.${status}`, { count: counts[status] })}
          />
        )
      }
      onPress={() => navigation.navigate('Training', { memberId: id, memberName: displayName })}
    />
  );
}
