import { View } from 'react-native';
import { Icon, type IconName } from '../components/common/Icon';

export function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }) {
  return (
    <View className="h-7 items-center justify-center">
      {isFocused && <View className="absolute -top-[9px] h-[3px] w-9 rounded-b-full bg-primary" />}
      <Icon name={name} size={25} color={isFocused ? 'primary' : 'foreground-muted'} />
    </View>
  );
}
