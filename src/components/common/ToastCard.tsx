import clsx from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { FLOATING_SHADOW } from '../../theme/shadows';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ToastCard({ message = '', isError }: { message?: string; isError: boolean }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      role="status"
      pointerEvents="none"
      className={clsx(
        'max-w-[92%] flex-row items-center gap-2 rounded-card px-4 py-3',
        isError ? 'bg-action-danger' : 'bg-banner',
      )}
      style={FLOATING_SHADOW}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="on-brand" />
      <AppText variant="bodyStrong" color="on-brand" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
