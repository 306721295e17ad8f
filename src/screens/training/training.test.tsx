import { screen } from '@testing-library/react-native';
import {
  buildExpiryCounts,
  buildExpiryPage,
  buildTrainingRecord,
} from '../../../jest/documentFactories';
import { buildPage } from '../../../jest/factories';
import { findButton, queryButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { TraineesScreen } from './TraineesScreen';
import { TrainingRecordAddScreen } from './TrainingRecordAddScreen';
import { TrainingRecordDetailScreen } from './TrainingRecordDetailScreen';
import { TrainingRecordEditScreen } from './TrainingRecordEditScreen';
import { TrainingScreen } from './TrainingScreen';

const record = buildTrainingRecord();
const earlierRecord = buildTrainingRecord({
  id: 'training-0',
  expiresOn: '2024-07-01',
  isSuperseded: true,
});
const trainees = [
  { id: 'member-1', displayName: 'Lena Górska', role: 'staff', counts: buildExpiryCounts() },
  {
    id: 'member-2',
    displayName: 'Tom Braithwaite',
    role: 'staff',
    counts: buildExpiryCounts({ expiring: 1 }),
  },
];
const handlers = {
  'GET /training-records': buildExpiryPage([record, earlierRecord]),
  'GET /training-records/training-1': record,
  'PATCH /training-records/training-1': record,
  'POST /training-records/batch': { items: [] },
  'GET /trainees': buildPage(trainees, { totalCount: 40, untrainedCount: 1 }),
  'GET /trainee-names': buildPage(trainees),
};

function renderTrainingScreen(component, options = {}) {
  return renderScreen(component, {
    role: 'manager',
    handlers,
    params: { trainingRecordId: record.id },
    ...options,
  });
}

it('does not count a refreshed course as expired', async () => {
  await renderTrainingScreen(TrainingScreen);

  expect(await screen.findByText('Earlier courses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expired: 0')).toBeOnTheScreen();
});

it('shows staff their own training with no way to add to it', async () => {
  await renderTrainingScreen(TrainingScreen, { role: 'staff' });
  await screen.findByText('4 days left');

  expect(screen.getByText('My training')).toBeOnTheScreen();
  expect(queryButton('Add training')).toBeNull();
});

it('shows who has no training', async () => {
  await renderTrainingScreen(TraineesScreen);

  expect(await findButton(/Lena Górska/)).toHaveTextContent(/No training recorded/);
});

it('counts the people on every page in the link to them', async () => {
  await renderTrainingScreen(TrainingScreen);

  expect(await screen.findByText(/^40 people · 1 /)).toBeOnTheScreen();
});

it('opens a record’s certificate in the viewer', async () => {
  const { navigations, user } = await renderTrainingScreen(TrainingRecordDetailScreen);

  await user.press(await findButton(/View certificate/));

  expect(navigations).toMatchObject([
    { name: 'DocumentDetail', params: { documentId: 'document-1' } },
  ]);
});

it('records one course for several people', async () => {
  const { api, user } = await renderTrainingScreen(TrainingRecordAddScreen);

  await user.press(await findButton(/^Who took it/));
  await user.press(await findButton('Select all'));
  await user.press(await findButton('Done'));
  await user.press(await screen.findByRole('checkbox', { name: 'Fire warden' }));
  await user.press(await findButton('Save training'));

  expect(api.getRequests('POST /training-records/batch')).toMatchObject([
    { body: { memberIds: ['member-1', 'member-2'], course: 'Fire warden' } },
  ]);
});

it('requires an expiry date for a refresher of a course that expires', async () => {
  const params = { memberId: 'member-2', course: record.course, needsExpiry: true };
  const { user } = await renderTrainingScreen(TrainingRecordAddScreen, { params });

  await user.press(await findButton('Save training'));

  expect(await screen.findByText('Choose the new expiry date.')).toBeOnTheScreen();
});

it('removes a certificate without sending the other fields', async () => {
  const { api, user } = await renderTrainingScreen(TrainingRecordEditScreen);

  await user.press(await findButton('Remove file'));
  await user.press(await findButton('Save training'));

  const [request] = api.getRequests('PATCH /training-records/training-1');
  expect(request.body).toEqual({ certificateFileId: null });
});
