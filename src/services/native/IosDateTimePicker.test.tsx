import { fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const SELECTED_VALUE = new Date('2027-07-15T16:30:00Z');

function renderPicker(callbacks = {}) {
  render(
    <IosDateTimePicker
      mode="datetime"
      value={new Date('2027-07-16T08:00:00Z')}
      timeZone="Europe/London"
      confirmLabel="Done"
      cancelLabel="Cancel"
      {...callbacks}
    />,
  );
  return screen.UNSAFE_getByType('DateTimePicker');
}

it('confirms the selection when Done is pressed', () => {
  const onConfirm = jest.fn();
  fireEvent(renderPicker({ onConfirm }), 'valueChange', {}, SELECTED_VALUE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

it('discards the selection when Cancel is pressed', () => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  fireEvent(renderPicker(callbacks), 'valueChange', {}, SELECTED_VALUE);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(callbacks.onCancel).toHaveBeenCalled();
  expect(callbacks.onConfirm).not.toHaveBeenCalled();
});

it("follows the app's theme", () => {
  colorScheme.set('dark');

  expect(renderPicker()).toHaveProp('themeVariant', 'dark');
});
