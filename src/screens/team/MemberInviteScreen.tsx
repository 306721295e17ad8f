import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInviteMemberMutation } from '../../api/generatedApi';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { MemberParksField } from '../../components/team/MemberParksField';
import { invitationSchema } from '../../components/team/memberSchemas';
import { RoleField } from '../../components/team/RoleField';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toast';

export function MemberInviteScreen({ navigation, route }: ScreenProps<'MemberInvite'>) {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const selectedPark = useSelectedPark();
  const formerMember = route.params?.formerMember;
  const [inviteMember] = useInviteMemberMutation();
  const form = useZodForm({
    schema: invitationSchema,
    defaultValues: {
      email: formerMember?.email ?? '',
      displayName: formerMember?.displayName ?? '',
      role: formerMember?.role ?? 'staff',
      parkIds: formerMember?.parkIds ?? (selectedPark ? [selectedPark.id] : []),
    },
    async onSubmit(body) {
      await inviteMember({ body }).unwrap();
      showSuccessToast(t('team.invite.sent', { email: body.email }));
      navigation.goBack();
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen
      title={t('team.invite.title')}
      subtitle={organisation.name}
      form={form}
      submitLabel={t('team.invite.submit')}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('team.fields.email')}
        hint={t('team.fields.emailHint')}
        placeholder={t('team.fields.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <TextField
        control={form.control}
        name="displayName"
        label={t('team.fields.name')}
        hint={t('team.fields.nameHint')}
        isOptional
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <RoleField control={form.control} name="role" />
      <MemberParksField control={form.control} name="parkIds" memberRole={role} />
    </FormScreen>
  );
}
