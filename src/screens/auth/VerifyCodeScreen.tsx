import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '../../api/errors';
import { useVerifyCodeMutation } from '../../api/generatedApi';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CODE_LENGTH, CodeInput } from '../../components/auth/CodeInput';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { Button } from '../../components/common/Button';
import { Field } from '../../components/form/Field';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import type { AuthScreenProps } from '../../navigation/types';

export function VerifyCodeScreen({ navigation, route }: AuthScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const verification = useAsyncAction(async (enteredCode: string) => {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.verify.codeIncomplete'));
      return;
    }
    try {
      await signIn(await verifyCode({ body: { email, code: enteredCode } }).unwrap());
    } catch (error) {
      // After any other failure the same code can be sent again.
      if (isApiError(error) && error.code === 'invalid_code') {
        setCode('');
      }
      throw error;
    }
  }, setErrorMessage);

  function changeCode(enteredCode: string) {
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) {
      verification.run(enteredCode);
    }
  }

  return (
    <AuthLayout
      title={t('auth.verify.title')}
      introduction={t('auth.verify.introduction', { email })}
    >
      <Field label={t('auth.verify.code')} error={errorMessage}>
        <CodeInput
          label={t('auth.verify.code')}
          value={code}
          onChange={changeCode}
          hasError={errorMessage !== undefined}
        />
      </Field>
      <Button
        label={t('auth.verify.submit')}
        isBusy={verification.isBusy}
        onPress={() => verification.run(code)}
      />
      <View className="-mt-2">
        <ResendCodeButton email={email} />
        <Button variant="text" label={t('auth.verify.changeAddress')} onPress={navigation.goBack} />
      </View>
    </AuthLayout>
  );
}
