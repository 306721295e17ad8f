import { View } from 'react-native';
import { AppText } from '../common/AppText';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1">
      <AppText role="heading" variant="figure">
        {title}
      </AppText>
      <AppText color="foreground-muted">{message}</AppText>
    </View>
  );
}
