import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMemberMutation } from '../../api/generatedApi';
import { Notice } from '../../components/common/Notice';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberParksField } from '../../components/team/MemberParksField';
import { memberAccessSchema } from '../../components/team/memberSchemas';
import { formatParkNames, getAccessibleParks } from '../../components/team/memberText';
import { RoleField } from '../../components/team/RoleField';
import { useMembership } from '../../hooks/useMembership';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { pickChangedFields } from '../../utils/changes';
import { showSuccessToast } from '../../utils/toast';

export function MemberEditScreen({ navigation, route }: ScreenProps<'MemberEdit'>) {
  const { t } = useTranslation();
  const { member } = route.params;
  const { member: ownMember, parks } = useMembership();
  const [updateMember] = useUpdateMemberMutation();
  const defaultValues = { role: member.role, parkIds: member.parkIds };
  const form = useZodForm({
    schema: memberAccessSchema,
    defaultValues,
    async onSubmit(values) {
      await updateMember({
        id: member.id,
        body: pickChangedFields(defaultValues, values),
      }).unwrap();
      showSuccessToast(t('team.edit.saved'));
      navigation.goBack();
    },
  });
  const [role, parkIds] = useWatch({ control: form.control, name: ['role', 'parkIds'] });
  const keptParks = getAccessibleParks({ role, parkIds }, parks);
  const lostParks = getAccessibleParks(member, parks).filter(park => !keptParks.includes(park));

  return (
    <FormScreen
      title={t('team.edit.title')}
      subtitle={member.displayName}
      form={form}
      submitLabel={t('common.actions.saveChanges')}
    >
      <RoleField control={form.control} name="role" />
      {member.id === ownMember.id && role !== 'admin' && (
        <Notice tone="warning" message={t('team.edit.ownDemotion')} />
      )}
      <MemberParksField control={form.control} name="parkIds" memberRole={role} />
      {member.status === 'active' && lostParks.length > 0 && (
        <Notice
          tone="warning"
          message={t('team.edit.lostParks', { parks: formatParkNames(lostParks) })}
        />
      )}
    </FormScreen>
  );
}
