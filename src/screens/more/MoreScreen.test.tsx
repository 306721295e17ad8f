import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../jest/render';
import { MoreScreen } from './MoreScreen';

it('opens Reports for a manager', async () => {
  const { user, navigations } = await renderScreen(MoreScreen, { role: 'manager' });

  await user.press(await screen.findByRole('button', { name: /Reports/ }));

  expect(navigations).toMatchObject([{ name: 'Reports' }]);
});

it('hides the manager-only links from staff', async () => {
  await renderScreen(MoreScreen, { role: 'staff' });

  await screen.findByRole('button', { name: /Documents/ });

  expect(screen.queryByRole('button', { name: /Reports|Parks|Audit log/ })).toBeNull();
});
