import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '../../api/generatedApi';
import { Button } from '../../components/common/Button';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ApproveButton } from '../../components/risk/ApproveButton';
import { AssessmentContent } from '../../components/risk/AssessmentContent';
import { AssessmentMenu } from '../../components/risk/AssessmentMenu';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership, usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function RiskAssessmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'RiskAssessmentDetail'>) {
  const { t } = useTranslation();
  const { assessmentId } = route.params;
  const { isManager } = useMembership();
  const query = useApiQuery(api.endpoints.getRiskAssessment, {
    id: assessmentId,
    version: route.params.version,
  });
  const park = usePark(query.data?.parkId);

  const header = (
    <ScreenHeader
      title={t('risk.singular')}
      subtitle={park?.name}
      actions={isManager && query.data && <AssessmentMenu assessment={query.data} />}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {assessment => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <AssessmentContent
                assessment={assessment}
                onOpenVersion={version =>
                  navigation.push('RiskAssessmentDetail', { assessmentId, version })
                }
              />
            </ScrollContent>
            {isManager && assessment.version === assessment.latestVersion && (
              <ScreenFooter>
                <View className="flex-row gap-2">
                  <Button
                    variant="secondary"
                    className="min-w-28"
                    icon="pencil-outline"
                    label={t('common.actions.edit')}
                    onPress={() => navigation.navigate('RiskAssessmentEdit', { assessment })}
                  />
                  <ApproveButton assessment={assessment} />
                </View>
              </ScreenFooter>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
