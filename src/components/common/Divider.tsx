import { View } from 'react-native';

export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}
