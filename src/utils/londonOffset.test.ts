import { tzScan } from '@date-fns/tz';
import { getLondonOffsetMs } from './londonOffset';

it('changes offset when the time zone database does, from 2020 to 2050', () => {
  const changes = tzScan('Europe/London', {
    start: new Date('2020-01-01'),
    end: new Date('2050-01-01'),
  });

  const offsetMinutes = changes.map(({ date }) => ({
    before: getLondonOffsetMs(date.getTime() - 1) / 60_000,
    after: getLondonOffsetMs(date.getTime()) / 60_000,
  }));

  expect(changes).toHaveLength(60);
  expect(offsetMinutes).toEqual(
    changes.map(({ offset, change }) => ({ before: offset - change, after: offset })),
  );
});
