import { View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';

export function ModuleTabLabel({ label, isFocused }: { label: string; isFocused: boolean }) {
  const isCompact = useIsCompact();
  return (
    <View className="absolute inset-0 items-center justify-center">
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={isFocused ? 'primary' : 'foreground-muted'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </AppText>
      {isFocused && <View className="absolute inset-x-0 bottom-0 h-[3px] bg-primary" />}
    </View>
  );
}
