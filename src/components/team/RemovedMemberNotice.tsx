import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/generatedApi';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function RemovedMemberNotice({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!member.email) {
    return <Notice message={t('team.detail.deletedAccount')} />;
  }
  return (
    <>
      <Notice message={t('team.detail.removed')} />
      <Button
        icon="account-plus-outline"
        label={t('team.invite.again')}
        onPress={() => navigation.navigate('MemberInvite', { formerMember: member })}
      />
    </>
  );
}
