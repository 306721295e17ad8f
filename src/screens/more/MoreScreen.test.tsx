import { findButton, queryButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { MoreScreen } from './MoreScreen';

it('opens Reports for a manager', async () => {
  const { user, navigations } = await renderScreen(MoreScreen, { role: 'manager' });

  await user.press(await findButton(/Reports/));

  expect(navigations).toMatchObject([{ name: 'Reports' }]);
});

it('hides the manager-only links from staff', async () => {
  await renderScreen(MoreScreen, { role: 'staff' });

  await findButton(/Documents/);

  expect(queryButton(/Reports|Parks|Audit log/)).toBeNull();
});
