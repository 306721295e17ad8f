import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/Services';

/** Answer it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)` or 'cancel'. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
