import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_ENTRY_COUNT } from '../src/features/reports/compliance/report.js';
import { buildAnswers, createCheckFixture, postRecord } from './support/checkFixtures.js';
import { insertTaskRows } from './support/complianceFixtures.js';
import { postJob } from './support/incidentFixtures.js';
import { copyCheckRecord, getPdfPages, getPdfText } from './support/reportFixtures.js';
import { createHotTubs, createTemplateFixture } from './support/templateFixtures.js';
import { clock } from './support/testServer.js';

const PATH = '/reports/compliance';
let admin, manager, staff, park, otherPark, template, tasks;

beforeEach(async () => {
  ({ admin, manager, staff, park, otherPark, template, tasks } = await createCheckFixture());
});

const buildQuery = overrides => ({
  parkId: park.id,
  startsOn: '2027-07-01',
  endsOn: '2027-07-31',
  ...overrides,
});
const getReportText = (overrides = {}) => getPdfText(manager, PATH, buildQuery(overrides));
const requestReport = (member, overrides = {}) =>
  member.client.get(PATH).query(buildQuery(overrides));

async function completeTask(task, overrides = {}) {
  return (await postRecord(staff, { taskId: task.id, ...overrides }).expect(201)).body;
}

function skipTask(task) {
  const body = { clientId: randomUUID(), reason: 'Pool drained' };
  return staff.client.post(`/tasks/${task.id}/skip`).send(body);
}

describe('check rows', () => {
  it('gives the reading, who took it and when, in London time', async () => {
    await completeTask(tasks[0]);

    expect(await getReportText()).toContain(
      'Fri 16 Jul 2027 10:00 09:00 7.4 1 of 1 Lena Górska Passed',
    );
  });

  it('lists a missed check, but not one that is still to come', async () => {
    clock.advanceBy({ days: 1 });

    const text = await getReportText();

    expect(text).toContain('Fri 16 Jul 2027 10:00 Missed');
    expect(text).not.toContain('Sat 17 Jul 2027');
  });

  it('gives the day on which a late check was really done', async () => {
    clock.advanceBy({ days: 1 });
    await completeTask(tasks[0]);

    expect(await getReportText()).toContain('Passed, late Signed off on Sat 17 Jul 2027');
  });

  it('gives the reason for a skip', async () => {
    await skipTask(tasks[0]);

    expect(await getReportText()).toContain(
      'Skipped on Fri 16 Jul 2027 at 09:00. Reason: Pool drained',
    );
  });

  it('keeps the reading of a deleted record, and says who deleted it', async () => {
    const record = await completeTask(tasks[0], { answers: buildAnswers({ ph: 8.1 }) });
    await manager.client.delete(`/check-records/${record.id}`).expect(204);

    const text = await getReportText();

    expect(text).toContain('8.1 1 of 1 Lena Górska Deleted');
    expect(text).toContain('Record deleted by Dylan Morgan on 16 Jul 2027 at 09:00');
  });

  it('follows a failed answer with the action taken and the outcome of its job', async () => {
    const [phAnswer, clarityAnswer] = buildAnswers({ ph: 8.1 });
    const record = await completeTask(tasks[0], {
      answers: [{ ...phAnswer, actionNote: 'Closed the pool.' }, clarityAnswer],
    });
    const job = await postJob(staff, { title: 'Dose the pool', sourceRecordId: record.id });
    await manager.client.patch(`/maintenance-jobs/${job.id}`).send({ status: 'done' }).expect(200);

    expect(await getReportText()).toContain(
      'pH: 8.1 (limit 7.2 to 7.8) Action taken: Closed the pool. Job “Dose the pool”: done by Dylan Morgan',
    );
  });

  it('shows each reading under the limits of its day', async () => {
    await completeTask(tasks[0]);
    const [phItem, clarityItem] = template.items;
    await manager.client
      .patch(`/check-templates/${template.id}`)
      .send({ items: [{ ...phItem, max: 7.6 }, clarityItem] })
      .expect(200);
    clock.advanceBy({ days: 1 });
    await completeTask(tasks[1]);

    expect(await getReportText()).toMatch(/7\.2 to 7\.8.*Fri 16 Jul.*7\.2 to 7\.6.*Sat 17 Jul/);
  });

  it('lists, without scoring it, a check done in the range but due outside it', async () => {
    clock.advanceBy({ days: 1 });
    await completeTask(tasks[0]);

    const text = await getReportText({ startsOn: '2027-07-17' });

    expect(text).toContain('Due on Fri 16 Jul 2027, so not in this period’s score');
    expect(text).toContain('No checks were due in this period');
  });
});

describe('report', () => {
  it('has the same score and breakdown as the dashboard', async () => {
    clock.advanceBy({ days: 3 });
    await completeTask(tasks[0]);
    await skipTask(tasks[1]);
    await completeTask(tasks[3], { answers: buildAnswers({ ph: 8.1 }) });
    const { body: dashboard } = await manager.client.get('/dashboard').expect(200);

    expect(await getReportText()).toContain(
      `${dashboard.parks[0].compliancePercent}% 2 of 4 scheduled checks done 1 On time 1 Late 1 Missed 1 Skipped 1 Failed`,
    );
  });

  it('covers only the chosen asset', async () => {
    const assetIds = await createHotTubs(manager.client, park.id, 2);
    await createTemplateFixture(manager.client, { parkId: park.id, assetIds });
    clock.advanceBy({ hours: 2 });

    const text = await getReportText({ assetId: assetIds[0] });

    expect(text).toContain('0 of 1 scheduled check done');
    expect(text).not.toContain('Hot tub 2');
  });

  it('marks each day with its worst outcome', async () => {
    await completeTask(tasks[0]);
    await skipTask(tasks[1]);
    clock.advanceBy({ days: 2, hours: 2 });

    expect(await getReportText({ startsOn: '2027-07-15' })).toContain('Jul 2027 – ✓ S M ✓ On time');
  });

  it('marks a day as late when its check was signed off afterwards', async () => {
    clock.advanceBy({ days: 1 });
    await completeTask(tasks[0]);

    expect(await getReportText({ startsOn: '2027-07-16' })).toContain('Jul 2027 L –');
  });

  it('counts a deleted failure beside the score', async () => {
    const record = await completeTask(tasks[0], { answers: buildAnswers({ ph: 8.1 }) });
    await manager.client.delete(`/check-records/${record.id}`).expect(204);
    await completeTask(tasks[0]);

    expect(await getReportText()).toContain('1 record outside the score also failed');
  });

  it('repeats the table header and numbers every page', async () => {
    await copyCheckRecord((await completeTask(tasks[0])).id, 150);

    const pages = await getPdfPages(manager, PATH, buildQuery({}));

    expect(pages.length).toBeGreaterThan(2);
    pages.forEach((text, index) => {
      expect(text).toContain('Date Due Done pH');
      expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    });
  });

  it('continues a note that is longer than a page', async () => {
    const lines = Array.from({ length: 200 }, (_, index) => `line-${index}`);
    await completeTask(tasks[0], { note: lines.join('\n') });

    expect((await getReportText()).match(/line-\d+/g)).toEqual(lines);
  });

  it('keeps Welsh and Polish letters, and marks a character that the font lacks', async () => {
    await completeTask(tasks[0], { note: 'Dŵr Tŷ Łódź Żółć 水' });

    const text = await getReportText();

    expect(text).toContain('Dŵr Tŷ Łódź Żółć □');
    expect(text).toContain('□ stands for a character');
  });
});

describe('refusals', () => {
  it('offers CSV for a range with too many checks', async () => {
    await insertTaskRows(park.id, Array(MAX_ENTRY_COUNT + 1).fill({}));

    const { body } = await requestReport(manager).expect(422);

    expect(body).toMatchObject({
      code: 'report_too_large',
      message: expect.stringContaining('CSV'),
    });
  });

  it('refuses staff', () => requestReport(staff).expect(403));

  it('hides an inaccessible park', () =>
    requestReport(manager, { parkId: otherPark.id }).expect(404));

  it('refuses an asset of another park', async () => {
    const [assetId] = await createHotTubs(admin.client, otherPark.id, 1);

    await requestReport(manager, { assetId }).expect(422);
  });

  it('refuses a range that ends before it starts', () =>
    requestReport(manager, { endsOn: '2027-06-30' }).expect(422));
});
