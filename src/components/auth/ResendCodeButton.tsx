import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../utils/toast';
import { Button } from '../common/Button';

/** A new code replaces the old one, so the first e-mail is given time to arrive. */
const RESEND_DELAY_SECONDS = 20;

export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const resend = useAsyncAction(async () => {
    await requestCode({ body: { email } }).unwrap();
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showSuccessToast(t('auth.verify.resent'));
  });

  useEffect(() => {
    if (remainingSeconds === 0) {
      return;
    }
    const timeoutId = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds]);

  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0
          ? t('auth.verify.resendCountdown', { seconds: remainingSeconds })
          : t('auth.verify.resend')
      }
      isDisabled={remainingSeconds > 0}
      isBusy={resend.isBusy}
      onPress={resend.run}
    />
  );
}
