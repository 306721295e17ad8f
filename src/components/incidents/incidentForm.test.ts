import { buildIncident } from '../../../jest/incidentFactories';
import { createIncidentSchema } from './incidentForm';

it('replaces a default time that a clock correction has moved into the future', () => {
  const now = new Date('2027-07-16T08:00:00Z');
  const occurredAt = '2027-07-17T08:00:00.000Z';
  const schema = createIncidentSchema(() => now, occurredAt);

  expect(schema.parse(buildIncident({ occurredAt })).occurredAt).toBe(now.toISOString());
});
