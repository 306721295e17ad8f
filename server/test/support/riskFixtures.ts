export function buildHazard(overrides = {}) {
  return {
    hazard: 'Slipping on wet poolside tiles',
    likelihood: 4,
    severity: 4,
    controls: 'Anti-slip matting at the steps.',
    residual: 6,
    ...overrides,
  };
}

export function buildRiskAssessmentBody(overrides) {
  return {
    title: 'Indoor pool',
    hazards: [buildHazard()],
    status: 'approved',
    reviewOn: '2028-07-16',
    ...overrides,
  };
}

/** An approved assessment, unless `overrides` says otherwise. `overrides` must give `parkId`. */
export async function createRiskAssessmentFixture(manager, overrides) {
  const response = await manager.client
    .post('/risk-assessments')
    .send(buildRiskAssessmentBody(overrides))
    .expect(201);
  return response.body;
}
