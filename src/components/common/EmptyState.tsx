import { View } from 'react-native';
import { EmptyIllustration, type EmptyIllustrationName } from '../illustrations/EmptyIllustration';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface EmptyStateProps {
  illustration: EmptyIllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View className="w-full max-w-96 items-center self-center px-4 py-10">
      <EmptyIllustration name={illustration} />
      <AppText role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="foreground-muted" className="mt-1 text-center">
        {message}
      </AppText>
      {action && <Button className="mt-5 min-w-56" {...action} />}
      {secondaryAction && <Button variant="text" className="mt-1" {...secondaryAction} />}
    </View>
  );
}
