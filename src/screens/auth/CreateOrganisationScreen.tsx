import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api, useCreateOrganisationMutation } from '../../api/generatedApi';
import { AppText } from '../../components/common/AppText';
import { ConnectionNotice } from '../../components/common/ConnectionNotice';
import { HeaderBar } from '../../components/common/HeaderBar';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { MAX_HEADER_FONT_SCALE } from '../../components/common/ScreenHeader';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FormBody } from '../../components/form/FormBody';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { EmptyIllustration } from '../../components/illustrations/EmptyIllustration';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { organisationSchema } from './organisationSchema';

/** An invitation that arrives while this screen is open takes the user straight in. */
const INVITATION_POLLING_INTERVAL_MS = 15_000;

export function CreateOrganisationScreen({ navigation }: ScreenProps<'CreateOrganisation'>) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const meQuery = useApiQuery(api.endpoints.getMe, undefined, {
    pollingInterval: INVITATION_POLLING_INTERVAL_MS,
  });
  const [createOrganisation] = useCreateOrganisationMutation();
  const form = useZodForm({
    schema: organisationSchema,
    defaultValues: { displayName: '', name: '', park: { name: '', postcode: '' } },
    async onSubmit(body) {
      await createOrganisation({ body }).unwrap();
      // The button stays busy until the new membership replaces this screen.
      await meQuery.refetch();
    },
  });

  const header = (
    <HeaderBar>
      <View className="min-h-16 flex-row items-center py-2 pl-4 pr-1">
        <AppText
          role="heading"
          variant="figure"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="flex-1"
        >
          {t('auth.organisation.title')}
        </AppText>
        <IconButton
          icon="lifebuoy"
          label={t('auth.organisation.support')}
          onPress={() => navigation.navigate('Support')}
        />
        <IconButton
          icon="cog-outline"
          label={t('auth.organisation.account')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </HeaderBar>
  );

  return (
    <Screen background="surface" header={header}>
      <FormBody footer={<SubmitButton form={form} label={t('auth.organisation.submit')} />}>
        <View className="flex-row items-center gap-4">
          {!isCompact && <EmptyIllustration name="parks" scale={0.8} />}
          <AppText color="foreground-muted" className="flex-1">
            {t('auth.organisation.introduction')}
          </AppText>
        </View>
        <ConnectionNotice />
        <TextField
          control={form.control}
          name="displayName"
          label={t('auth.organisation.displayName')}
          hint={t('auth.organisation.displayNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
        />
        <TextField
          control={form.control}
          name="name"
          label={t('auth.organisation.name')}
          autoComplete="organization"
          autoCapitalize="words"
          enterKeyHint="next"
        />
        <SectionHeading title={t('auth.organisation.parkHeading')} />
        <TextField
          control={form.control}
          name="park.name"
          label={t('common.parkName')}
          autoCapitalize="words"
          enterKeyHint="next"
        />
        <TextField
          control={form.control}
          name="park.postcode"
          label={t('common.postcode')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <Notice
          icon="account-multiple-outline"
          message={t('auth.organisation.invitationHint', { email: meQuery.data?.email ?? '' })}
        />
      </FormBody>
    </Screen>
  );
}
