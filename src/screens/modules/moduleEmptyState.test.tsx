import { screen } from '@testing-library/react-native';
import { buildParkWork } from '../../../jest/checkFactories';
import { buildPage } from '../../../jest/factories';
import { renderScreen } from '../../../jest/render';
import { ModuleScreen } from './ModuleScreen';

function renderEmptyModule(role, handlers = {}) {
  return renderScreen(ModuleScreen, {
    role,
    params: { parkId: 'park-1', moduleKey: 'gas' },
    handlers: { 'GET /park-work': buildParkWork(), ...handlers },
  });
}

describe('a module with no templates', () => {
  it('shows a manager only the prompt to schedule a check', async () => {
    await renderEmptyModule('manager', { 'GET /check-templates': buildPage() });

    await screen.findByText('Schedule your first check');

    expect(screen.queryByText('No checks yet')).toBeNull();
  });

  it('does not request templates for staff', async () => {
    const { api } = await renderEmptyModule('staff');

    await screen.findByText('No checks yet');

    expect(api.getRequests('GET /check-templates')).toEqual([]);
  });

  it.each(['staff', 'manager'])(
    'shows the %s role the empty state when there is no prompt',
    async role => {
      await renderEmptyModule(role);

      expect(await screen.findByText('No checks yet')).toBeOnTheScreen();
    },
  );
});
