import { useTranslation } from 'react-i18next';
import { api, type Park } from '../../api/generatedApi';
import { ActionMenu } from '../../components/common/ActionMenu';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { GroupedList } from '../../components/common/GroupedList';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeading } from '../../components/common/SectionHeading';
import { DeleteParkSheet } from '../../components/parks/DeleteParkSheet';
import { ParkProfileCard } from '../../components/parks/ParkProfileCard';
import { ParkSettingsLinks } from '../../components/parks/ParkSettingsLinks';
import { MemberRow } from '../../components/team/MemberRow';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useMembership';
import { useParkMembers } from '../../hooks/useParkMembers';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/types';

export function ParkDetailScreen({ navigation, route }: ScreenProps<'ParkDetail'>) {
  const { t } = useTranslation();
  const { parkId } = route.params;
  const { organisation, isAdmin } = useMembership();
  const query = useApiQuery(api.endpoints.getPark, { id: parkId });
  const members = useParkMembers(parkId);
  const deleteSheet = useSheet();
  const title = query.data?.name ?? t('common.park');
  const openEditor = () => navigation.navigate('ParkEdit', { parkId });

  const menu = (
    <ActionMenu
      title={title}
      actions={[
        { label: t('parks.edit.title'), icon: 'pencil-outline', onPress: openEditor },
        {
          label: t('parks.delete.action'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteSheet.open,
        },
      ]}
    />
  );

  function renderDetails(park: Park) {
    return (
      <>
        <ParkProfileCard park={park} onEdit={isAdmin ? openEditor : undefined} />
        <SectionHeading title={t('parks.sections.checks')} />
        <ParkSettingsLinks park={park} />
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={organisation.name}
          actions={isAdmin && query.data && menu}
        />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {park => (
          <>
            <GroupedList
              query={query}
              header={renderDetails(park)}
              sections={[
                { key: 'team', heading: { title: t('parks.sections.team') }, items: members },
              ]}
              renderItem={member => <MemberRow member={member} />}
              empty={null}
            />
            <DeleteParkSheet sheet={deleteSheet} park={park} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
