import { View } from 'react-native';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { AppText } from '../common/AppText';
import { InlineIcon } from '../common/InlineIcon';

export function FieldError({ message }: { message: string | undefined }) {
  useIosAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1">
      <InlineIcon name="alert-circle" size={17} color="danger" />
      <AppText variant="caption" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
