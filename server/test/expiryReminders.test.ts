import { expect, it } from 'vitest';
import { sendExpiryReminders } from '../src/features/notifications/expiryReminders.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createRiskAssessmentFixture } from './support/riskFixtures.js';
import { clock, pool } from './support/testServer.js';

it('reminds the managers of a risk review date', async () => {
  const { manager, admin, park } = await createOrganisationFixture();
  const { id } = await createRiskAssessmentFixture(manager, {
    parkId: park.id,
    reviewOn: '2027-08-10',
  });

  await sendExpiryReminders({ db: pool, now: clock.now }, [id]);

  const { body } = await admin.client.get('/notifications').expect(200);
  expect(body.items).toMatchObject([{ title: 'Indoor pool is due for review in 25 days' }]);
});
