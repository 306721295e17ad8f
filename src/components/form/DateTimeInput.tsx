import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useGetNow } from '../../hooks/useNow';
import type { DateTimePickerProps } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import {
  formatDate,
  formatRelativeDay,
  formatTime,
  getParkDate,
  getParkInstant,
  PARK_TIME_ZONE,
} from '../../utils/time';
import type { IconName } from '../common/Icon';
import { PickerButton } from './PickerButton';

export type DateTimeMode = DateTimePickerProps['mode'];

interface ModeFormat {
  icon: IconName;
  toDate(value: string, now: Date): Date;
  toValue(date: Date): string;
  toText(value: string, now: Date): string;
}

const MODE_FORMATS: Record<DateTimeMode, ModeFormat> = {
  date: {
    icon: 'calendar-blank-outline',
    toDate: value => new Date(value),
    toValue: getParkDate,
    toText: formatDate,
  },
  time: {
    icon: 'clock-outline',
    toDate: (value, now) => getParkInstant(getParkDate(now), value),
    toValue: formatTime,
    toText: value => value,
  },
  datetime: {
    icon: 'calendar-clock',
    toDate: value => new Date(value),
    toValue: date => date.toISOString(),
    toText: (value, now) => `${formatRelativeDay(value, now)}, ${formatTime(value)}`,
  },
};

interface DateTimeInputProps {
  label: string;
  mode: DateTimeMode;
  /** "2027-07-16" for a date, "09:30" for a time, an ISO 8601 instant for a datetime. */
  value: string | null;
  onChange(value: string): void;
  onClear?(): void;
  placeholder?: string;
  hasError?: boolean;
}

/** Opens the platform's picker, in park time. */
export function DateTimeInput({ mode, value, onChange, ...buttonProps }: DateTimeInputProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const getNow = useGetNow();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const { icon, toDate, toValue, toText } = MODE_FORMATS[mode];

  function openPicker() {
    Keyboard.dismiss();
    setPickerDate(value ? toDate(value, getNow()) : getNow());
  }

  function confirmDate(date: Date) {
    setPickerDate(null);
    onChange(toValue(date));
  }

  return (
    <>
      <PickerButton
        icon={icon}
        valueText={value ? toText(value, getNow()) : undefined}
        onPress={openPicker}
        {...buttonProps}
      />
      {pickerDate && (
        <DateTimePicker
          mode={mode}
          value={pickerDate}
          timeZone={PARK_TIME_ZONE}
          confirmLabel={t('common.actions.done')}
          cancelLabel={t('common.actions.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
