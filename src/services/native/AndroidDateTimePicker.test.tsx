import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-07-15T08:00:00Z');
const SELECTED_DATE_TIME = new Date('2027-07-15T16:30:00Z');
const props = {
  value: new Date('2027-07-16T08:00:00Z'),
  timeZone: 'Europe/London',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmDialog(value) {
  return act(async () => getDialog().onValueChange({}, value));
}

beforeEach(() => jest.clearAllMocks());

it('opens the time dialog on the selected date, in timeZone', async () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  await confirmDialog(SELECTED_DATE);

  expect(getDialog()).toMatchObject({
    mode: 'time',
    value: SELECTED_DATE,
    timeZoneName: 'Europe/London',
  });
});

it('confirms a datetime once, after both dialogs', async () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  await confirmDialog(SELECTED_DATE);
  await confirmDialog(SELECTED_DATE_TIME);

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE_TIME]]);
});

it.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', async callbackName => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  await act(async () => getDialog()[callbackName]());

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog on a re-render', () => {
  render(<AndroidDateTimePicker {...props} mode="date" />);

  screen.rerender(<AndroidDateTimePicker {...props} mode="date" value={new Date()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount without calling onCancel', async () => {
  render(<AndroidDateTimePicker {...props} mode="date" />);

  screen.unmount();
  await act(async () => getDialog().onDismiss());

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(props.onCancel).not.toHaveBeenCalled();
});
