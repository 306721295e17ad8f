import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateMeMutation } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { LeaveOrganisationSheet } from './LeaveOrganisationSheet';

/** Names the organisation that an invitation has joined the user to, until they dismiss it. */
export function WelcomeCard() {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const [updateMe, { isSuccess: isDismissed }] = useUpdateMeMutation();
  const dismissal = useAsyncAction(() => updateMe({ body: { isWelcomePending: false } }).unwrap());
  const leaveSheet = useSheet();

  if (!member.isWelcomePending || isDismissed) {
    return null;
  }
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <IconTile icon="hand-wave-outline" tone="primary" />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="row">
            {t('team.welcome.title', { name: organisation.name })}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {t(`team.welcome.roles.${member.role}`)}{' '}
            {t('team.welcome.name', { name: member.displayName })}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={t('team.welcome.dismiss')}
          isBusy={dismissal.isBusy}
          onPress={dismissal.run}
        />
        <Button
          variant="text"
          className="max-w-full grow"
          label={t('team.welcome.decline')}
          onPress={leaveSheet.open}
        />
      </View>
      <LeaveOrganisationSheet sheet={leaveSheet} message={t('team.welcome.declineMessage')} />
    </Card>
  );
}
