import { act, screen } from '@testing-library/react-native';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { NameRow } from './NameRow';

async function submitWithReturnKey({ isOnline }) {
  const onSave = jest.fn();
  const { services, user } = await renderScreen(() => (
    <NameRow label="Your name" name="Lena" requiredMessage="" leading={null} onSave={onSave} />
  ));
  await user.press(await findButton(/Your name/));
  await act(async () => services.networkMonitor.setOnline(isOnline));
  await user.type(await screen.findByLabelText('Your name'), ' Gray', { submitEditing: true });
  return onSave;
}

it('saves on the return key', async () => {
  const onSave = await submitWithReturnKey({ isOnline: true });

  expect(onSave).toHaveBeenCalledWith('Lena Gray');
});

it('ignores the return key while offline', async () => {
  const onSave = await submitWithReturnKey({ isOnline: false });

  expect(onSave).not.toHaveBeenCalled();
});
