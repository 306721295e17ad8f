import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../Services';

const MONDAY = 1;

/** Resolves to the selection, or to null when the dialog is dismissed or cannot open. */
function openDialog(mode: 'date' | 'time', props: DateTimePickerProps): Promise<Date | null> {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      timeZoneName: props.timeZone,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
async function selectValue(props: DateTimePickerProps): Promise<Date | null> {
  if (props.mode !== 'datetime') {
    return openDialog(props.mode, props);
  }
  const date = await openDialog('date', props);
  return date && openDialog('time', { ...props, value: date });
}

/** Opens the dialogs once: the library's own component resets the selection when it re-renders. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const openPicker = useEffectEvent(() => selectValue(props));
  const reportSelection = useEffectEvent((value: Date | null) =>
    value ? props.onConfirm(value) : props.onCancel(),
  );

  useEffect(() => {
    let isMounted = true;
    openPicker().then(value => isMounted && reportSelection(value));
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
