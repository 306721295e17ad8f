import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../jest/factories';
import { confirmPicker } from '../../../jest/queries';
import { openScheduleScreen } from '../../../jest/scheduleScreens';
import { ClosedPeriodEditScreen } from './ClosedPeriodEditScreen';
import { ClosedPeriodsScreen } from './ClosedPeriodsScreen';

const CLOSED_PERIOD = {
  id: 'period-1',
  parkId: 'park-1',
  startsOn: '2027-07-10',
  endsOn: '2027-07-16',
  note: 'Flood',
};

const HANDLERS = {
  'GET /closed-periods': buildPage([CLOSED_PERIOD]),
  'PATCH /closed-periods/period-1': CLOSED_PERIOD,
};

describe('closed periods', () => {
  it('marks a period as current through its last day', async () => {
    await openScheduleScreen(ClosedPeriodsScreen, HANDLERS);

    expect(await screen.findByText('Closed now')).toBeOnTheScreen();
  });

  it('sends only the changed date', async () => {
    const { pressControl, waitForBody } = await openScheduleScreen(
      ClosedPeriodEditScreen,
      HANDLERS,
      {
        period: CLOSED_PERIOD,
      },
    );
    await pressControl(/^Last closed day/);
    confirmPicker('2027-07-20T12:00Z');
    await screen.findByText('Closed for 11 days, reopening 21 Jul 2027');

    await pressControl('Save closed period');

    expect(await waitForBody('PATCH /closed-periods/period-1')).toEqual({ endsOn: '2027-07-20' });
  });
});
