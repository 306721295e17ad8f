import { describe, expect, it } from 'vitest';
import { buildAnswers, createCheckFixture, getTask, postRecord } from './support/checkFixtures.js';
import { createHotTubs } from './support/templateFixtures.js';
import { clock } from './support/testServer.js';

/** Completes one task a day, with these pH readings, and leaves the clock on the last day. */
async function createHistoryFixture(phValues) {
  const fixture = await createCheckFixture();
  const records = [];
  for (const [index, ph] of phValues.entries()) {
    const { id: taskId, dueAt } = fixture.tasks[index];
    clock.setNow(dueAt);
    const response = await postRecord(fixture.staff, { taskId, answers: buildAnswers({ ph }) });
    records.push(response.body);
  }
  return { ...fixture, records, record: records[0] };
}

const getPhValues = page => page.items.map(record => record.answers[0].value);

describe('reading check records', () => {
  it('pages from the newest record to the oldest', async () => {
    const { staff } = await createHistoryFixture([7.3, 7.4, 7.5]);

    const { body: firstPage } = await staff.client.get('/check-records?limit=2');
    const { body: lastPage } = await staff.client.get(
      `/check-records?cursor=${firstPage.nextCursor}`,
    );

    expect([firstPage, lastPage].map(getPhValues)).toEqual([[7.5, 7.4], [7.3]]);
  });

  it.each([
    [{ isFailedOnly: true }, [8.1]],
    [{ dayCount: 2 }, [7.5, 7.4]],
    [{ moduleKey: 'fire' }, []],
  ])('filters by %o', async (query, expected) => {
    const { staff } = await createHistoryFixture([8.1, 7.4, 7.5]);

    const { body } = await staff.client.get('/check-records').query(query).expect(200);

    expect(getPhValues(body)).toEqual(expected);
  });

  it('shows a record against the limits of the version that it answered', async () => {
    const { manager, template, record } = await createHistoryFixture([7.4]);
    const items = [{ id: 'ph', label: 'pH', kind: 'number', min: 7, max: 7.2 }];
    await manager.client.patch(`/check-templates/${template.id}`).send({ items }).expect(200);

    const { body } = await manager.client.get(`/check-records/${record.id}`).expect(200);

    expect(body.items).toEqual(template.items);
  });

  it('lists each numeric item’s readings, oldest first', async () => {
    const { staff, park } = await createHistoryFixture([7.4, 8.1]);

    const { body } = await staff.client.get(`/readings?parkId=${park.id}`).expect(200);

    expect(body.items).toMatchObject([
      {
        item: { label: 'pH', min: 7.2, max: 7.8 },
        readings: [
          { value: 7.4, failed: false },
          { value: 8.1, failed: true },
        ],
      },
    ]);
  });

  it('charts each reading in the unit of the version that it answered', async () => {
    const { manager, park, template } = await createHistoryFixture([7.4, 7.5]);
    const items = [{ id: 'ph', label: 'Redox', kind: 'number', unit: 'mV' }];
    await manager.client.patch(`/check-templates/${template.id}`).send({ items }).expect(200);
    const answers = [{ itemId: 'ph', value: 700 }];
    await postRecord(manager, { templateId: template.id, answers }).expect(201);

    const { body } = await manager.client.get(`/readings?parkId=${park.id}`).expect(200);

    const readingCounts = body.items.map(({ item, readings }) => [item.label, readings.length]);
    expect(Object.fromEntries(readingCounts)).toEqual({ pH: 2, Redox: 1 });
  });

  it('lists an asset’s readings only under its own park', async () => {
    const { admin, park, otherPark, template } = await createCheckFixture();
    const [assetId] = await createHotTubs(admin.client, park.id, 1);
    await postRecord(admin, { templateId: template.id, assetId }).expect(201);
    const listSeries = async parkId =>
      (await admin.client.get('/readings').query({ parkId, assetId })).body.items;

    expect(await listSeries(park.id)).toHaveLength(1);
    expect(await listSeries(otherPark.id)).toEqual([]);
  });
});

describe('DELETE /check-records/:id', () => {
  it('hides the record and reopens its task', async () => {
    const { staff, record } = await createHistoryFixture([8.1]);

    await staff.client.delete(`/check-records/${record.id}`).expect(204);

    await staff.client.get(`/check-records/${record.id}`).expect(404);
    expect(await getTask(staff, record.taskId)).toMatchObject({ status: 'open', hasFailed: false });
  });

  it('does not bring back a future task of a deleted template', async () => {
    const { manager, template, task } = await createCheckFixture();
    const { body: record } = await postRecord(manager, { taskId: task.id });
    await manager.client.delete(`/check-templates/${template.id}`).expect(204);

    await manager.client.delete(`/check-records/${record.id}`).expect(204);

    expect((await manager.client.get('/tasks')).body.items).toEqual([]);
  });

  it('refuses staff who did not make the record', async () => {
    const { staff, manager, task } = await createCheckFixture();
    const { body: record } = await postRecord(manager, { taskId: task.id });

    const response = await staff.client.delete(`/check-records/${record.id}`);

    expect(response.status).toBe(403);
  });

  it('acknowledges a replay of the deleted record and restores nothing', async () => {
    const { staff, manager, record } = await createHistoryFixture([7.4]);
    await manager.client.delete(`/check-records/${record.id}`).expect(204);

    await postRecord(staff, { taskId: record.taskId, clientId: record.clientId }).expect(200);

    expect(await getTask(staff, record.taskId)).toMatchObject({ status: 'open' });
    expect((await staff.client.get('/check-records')).body.items).toEqual([]);
  });
});
