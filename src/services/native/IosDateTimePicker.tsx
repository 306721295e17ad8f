import DateTimePicker from '@react-native-community/datetimepicker';
import { useColorScheme } from 'nativewind';
import { useState } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/colors';
import type { DateTimePickerProps } from '../Services';

const BUTTON_CLASS_NAME = 'min-h-control justify-center px-5 active:opacity-60';

/** UIDatePicker is an inline control, so this adds the sheet and its buttons. */
export function IosDateTimePicker({
  mode,
  value,
  timeZone,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  const { colorScheme } = useColorScheme();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-black/50" onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} className="flex-1" onPress={onCancel} />
        <View
          className="w-full max-w-content self-center rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row justify-between border-b border-border">
            <Pressable role="button" className={BUTTON_CLASS_NAME} onPress={onCancel}>
              <Text className="font-medium text-row text-foreground-muted">{cancelLabel}</Text>
            </Pressable>
            <Pressable
              role="button"
              className={BUTTON_CLASS_NAME}
              onPress={() => onConfirm(selectedValue)}
            >
              <Text className="font-semibold text-row text-primary">{confirmLabel}</Text>
            </Pressable>
          </View>
          <View className="items-center py-2">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={selectedValue}
              timeZoneName={timeZone}
              locale="en-GB"
              themeVariant={colorScheme}
              accentColor={colors.primary}
              onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
