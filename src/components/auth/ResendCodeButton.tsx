import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestCodeMutation } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** A new code replaces the old one, so the first e-mail is given time to arrive. */
const RESEND_DELAY_SECONDS = 20;

export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  // Read from the clock, because timers stop while the user is in their mail app.
  const elapsedSeconds = Math.max(0, Math.round((now - sentAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isDelayed = remainingSeconds > 0;
  const resend = useAsyncAction(async () => {
    await requestCode({ body: { email } }).unwrap();
    setSentAt(Date.now());
    showSuccessToast(t('auth.verify.resent'));
  });

  useEffect(() => {
    if (!isDelayed) {
      return;
    }
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isDelayed]);

  if (isDelayed) {
    return (
      <View className="min-h-control justify-center px-3 py-2">
        <AppText color="foreground-muted" maxFontSizeMultiplier={1.6} className="text-center">
          {t('auth.verify.resendCountdown', { seconds: remainingSeconds })}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      variant="text"
      label={t('auth.verify.resend')}
      isBusy={resend.isBusy}
      onPress={resend.run}
    />
  );
}
