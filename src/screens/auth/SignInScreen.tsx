import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRequestCodeMutation } from '../../api/generatedApi';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { AppText } from '../../components/common/AppText';
import { ConnectionNotice } from '../../components/common/ConnectionNotice';
import { Notice } from '../../components/common/Notice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSession } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { AuthScreenProps } from '../../navigation/types';
import { emailSchema } from '../../utils/validation';

const signInSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const [requestCode] = useRequestCodeMutation();
  const form = useZodForm({
    schema: signInSchema,
    defaultValues: { email: '' },
    // A failed health check must not prevent a manual retry.
    canSubmitOffline: true,
    async onSubmit(body) {
      await requestCode({ body }).unwrap();
      navigation.navigate('VerifyCode', { email: body.email });
    },
  });

  return (
    <AuthLayout title={t('auth.signIn.title')} introduction={t('auth.signIn.introduction')}>
      {endReason === 'expired' && <Notice message={t('auth.signIn.sessionExpired')} />}
      <TextField
        control={form.control}
        name="email"
        label={t('auth.signIn.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {!form.submitError && <ConnectionNotice message={t('common.errors.unreachable')} />}
      <SubmitButton form={form} label={t('auth.signIn.submit')} />
      <AppText variant="caption" color="foreground-muted" className="text-center">
        {t('auth.signIn.invitationHint')}
      </AppText>
    </AuthLayout>
  );
}
