import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { Card } from '../../components/common/Card';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ModuleIllustration } from '../../components/illustrations/ModuleIllustration';
import { MemberAccessSection } from '../../components/team/MemberAccessSection';
import { MemberProfileCard } from '../../components/team/MemberProfileCard';
import { PendingInvitation } from '../../components/team/PendingInvitation';
import { RemovedMemberNotice } from '../../components/team/RemovedMemberNotice';
import { RemoveMemberButton } from '../../components/team/RemoveMemberButton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { member: ownMember, organisation, isAdmin, isManager } = useMembership();
  const query = useApiQuery(api.endpoints.getMember, { id: memberId });
  const isOwnProfile = memberId === ownMember.id;

  return (
    <Screen header={<ScreenHeader title={t('team.detail.title')} subtitle={organisation.name} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {member => (
          <ScrollContent onRefresh={query.refetch}>
            <MemberProfileCard member={member} />
            {member.status === 'invited' && <PendingInvitation member={member} />}
            {member.status === 'removed' ? (
              <RemovedMemberNotice member={member} />
            ) : (
              <MemberAccessSection member={member} />
            )}
            {member.status === 'active' && (isManager || isOwnProfile) && (
              <Card>
                <ListRow
                  title={t('team.detail.training')}
                  subtitle={t('team.detail.trainingHint')}
                  leading={<ModuleIllustration moduleKey="training" size={44} />}
                  onPress={() => navigation.navigate('Training', { memberId })}
                />
              </Card>
            )}
            {isAdmin && !isOwnProfile && <RemoveMemberButton member={member} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
