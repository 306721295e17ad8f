import { View } from 'react-native';
import { BrandMark } from '../illustrations/BrandMark';

/** Continues the native launch screen while stored data loads. */
export function LaunchView() {
  return (
    <View className="flex-1 items-center justify-center bg-brand">
      <BrandMark size={96} />
    </View>
  );
}
