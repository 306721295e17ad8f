import { useTranslation } from 'react-i18next';
import { api, type TrainingRecord } from '../../api/generatedApi';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { CertificateSection } from '../../components/training/CertificateSection';
import { TrainingMenu } from '../../components/training/TrainingMenu';
import { ValidityCard } from '../../components/training/ValidityCard';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function TrainingRecordDetailScreen({
  route,
  navigation,
}: ScreenProps<'TrainingRecordDetail'>) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const query = useApiQuery(api.endpoints.getTrainingRecord, { id: route.params.trainingRecordId });

  function renderRecord(record: TrainingRecord) {
    const { memberId, memberName, course, isSuperseded } = record;
    const refresher = { memberId, course, needsExpiry: record.expiresOn !== null };
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          <ValidityCard record={record} />
          {isSuperseded && <Notice icon="history" message={t('training.detail.supersededNote')} />}
          {isManager && (
            <Card>
              <ListRow
                title={memberName}
                subtitle={t('training.detail.allCourses')}
                leading={<Avatar name={memberName} size={44} />}
                onPress={() => navigation.navigate('Training', { memberId })}
              />
            </Card>
          )}
          <CertificateSection record={record} />
        </ScrollContent>
        {isManager && !isSuperseded && (
          <ScreenFooter>
            <Button
              icon="autorenew"
              label={t('training.detail.addRefresher')}
              onPress={() => navigation.navigate('TrainingRecordAdd', refresher)}
            />
          </ScreenFooter>
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('training.record')}
          subtitle={query.data?.memberName}
          actions={isManager && query.data && <TrainingMenu record={query.data} />}
        />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {renderRecord}
      </QueryView>
    </Screen>
  );
}
