import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildPage } from '../../../jest/factories';
import { createErrorResponse } from '../../../jest/mockApi';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { hazardFormSchema, toHazardFormValues } from '../../components/risk/hazardForm';
import { RiskAssessmentDetailScreen } from './RiskAssessmentDetailScreen';
import { RiskAssessmentEditScreen } from './RiskAssessmentEditScreen';
import { RiskAssessmentsScreen } from './RiskAssessmentsScreen';

const hazard = {
  hazard: 'Wet tiles',
  peopleAtRisk: 'Guests',
  likelihood: 3,
  severity: 4,
  score: 12,
  controls: 'Anti-slip matting',
  residualLikelihood: null,
  residualSeverity: null,
  residual: 6,
};

const assessment = {
  id: 'assessment-1',
  parkId: 'park-1',
  title: 'Indoor pool',
  hazards: [hazard],
  status: 'approved',
  reviewOn: '2027-07-01',
  updatedByName: 'Dylan Morgan',
  updatedAt: '2026-07-01T09:00:00.000Z',
  version: 1,
  latestVersion: 1,
  approvedVersion: 1,
  approvedReviewOn: '2027-07-01',
  versions: [],
};

const PATCH_ROUTE = 'PATCH /risk-assessments/assessment-1';

const handlers = {
  'GET /risk-assessments': buildPage(
    [{ ...assessment, hazardCount: 1, highestScore: 12, highestResidual: 6 }],
    {
      counts: { overdueCount: 1, dueSoonCount: 0, draftCount: 0 },
    },
  ),
  'GET /risk-assessments/assessment-1': assessment,
  [PATCH_ROUTE]: assessment,
};

describe('hazardFormSchema', () => {
  it('round-trips a hazard whose residual has no ratings', () => {
    expect(hazardFormSchema.parse(toHazardFormValues(hazard))).toEqual(hazard);
  });

  it.each([{ residual: 15 }, { controls: '' }])('rejects %j', overrides => {
    const { error } = hazardFormSchema.safeParse(toHazardFormValues({ ...hazard, ...overrides }));

    expect(error.issues.flatMap(issue => issue.path)).toEqual(Object.keys(overrides));
  });
});

it('lists the status, highest risk and review date', async () => {
  await renderScreen(RiskAssessmentsScreen, { role: 'manager', handlers });

  expect(await findButton(/Indoor pool/)).toHaveTextContent(
    /Review 1 Jul 2027.*12 · Medium.*6 · Low.*Overdue/,
  );
});

describe('in a window 320 wide', () => {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, width: 320, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  it('lists the status under the review date, and labels the scores', async () => {
    await renderScreen(RiskAssessmentsScreen, { role: 'manager', handlers });

    expect(await findButton(/Indoor pool/)).toHaveTextContent(
      /Review 1 Jul 2027.*Overdue.*Highest risk.*12 · Medium.*6 · Low/,
    );
  });
});

describe('RiskAssessmentDetailScreen', () => {
  const renderDetail = role =>
    renderScreen(RiskAssessmentDetailScreen, {
      role,
      handlers,
      params: { assessmentId: assessment.id },
    });

  it('is read-only for staff', async () => {
    await renderDetail('staff');

    expect(await screen.findByText('Anti-slip matting')).toBeVisible();
    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });

  it('marks an assessment reviewed for another year', async () => {
    const { user, api } = await renderDetail('manager');

    await user.press(await findButton('Mark reviewed'));
    await user.press(await findButton('Approve'));

    await waitFor(() =>
      expect(api.getRequests(PATCH_ROUTE)).toMatchObject([
        { body: { status: 'approved', reviewOn: '2028-07-16' } },
      ]),
    );
  });
});

describe('RiskAssessmentEditScreen', () => {
  async function openHazard() {
    const result = await renderScreen(RiskAssessmentEditScreen, {
      role: 'manager',
      handlers,
      params: { assessment },
    });
    await result.user.press(await findButton(/Wet tiles/));
    return result;
  }

  it('approves the draft that an attempt with a lost response created', async () => {
    const createAssessment = jest
      .fn(({ body }) => ({ ...assessment, ...body, status: 'draft' }))
      .mockReturnValueOnce(createErrorResponse(504, 'timeout', 'No answer.'));
    const { user, api } = await renderScreen(RiskAssessmentEditScreen, {
      role: 'manager',
      handlers: { ...handlers, 'POST /risk-assessments': createAssessment },
      params: { copySource: assessment },
    });
    await user.press(await findButton('Save as draft'));

    await user.press(await findButton('Approve'));

    await waitFor(() =>
      expect(api.getRequests(PATCH_ROUTE)).toMatchObject([{ body: { status: 'approved' } }]),
    );
    const [firstRequest, secondRequest] = api.getRequests('POST /risk-assessments');
    expect(secondRequest.body.clientId).toBe(firstRequest.body.clientId);
  });

  it('saves a rescored hazard in a draft', async () => {
    const { user, api } = await openHazard();

    await user.press(screen.getByLabelText('Likelihood 4, severity 4: 16 · High'));
    await user.press(await findButton('Save hazard'));
    await user.press(await findButton('Save as draft'));

    await waitFor(() =>
      expect(api.getRequests(PATCH_ROUTE)).toMatchObject([
        { body: { status: 'draft', hazards: [{ likelihood: 4, severity: 4, residual: 6 }] } },
      ]),
    );
  });

  it('saves a hazard offline, but not the assessment', async () => {
    const { user, services } = await openHazard();
    await act(async () => services.networkMonitor.setOnline(false));

    await user.press(await findButton('Save hazard'));

    expect(await findButton('Save as draft')).toBeDisabled();
    expect(await findButton('Approve')).toBeDisabled();
  });

  it('keeps a hazard when its removal is cancelled', async () => {
    const { user } = await openHazard();
    await user.press(await findButton('Remove hazard'));

    await user.press(await findButton('Cancel'));
    await user.press(await findButton('Back'));

    expect(await findButton(/Wet tiles/)).toBeOnTheScreen();
  });

  it('disables residual scores above the initial score', async () => {
    const { user } = await openHazard();

    await user.press(await findButton(/Risk after controls/));

    const matrix = within(screen.getAllByLabelText('Risk after controls').at(-1));
    expect(matrix.getByLabelText(/Likelihood 4, severity 3/)).toBeEnabled();
    expect(matrix.getByLabelText(/Likelihood 5, severity 3/)).toBeDisabled();
  });
});
