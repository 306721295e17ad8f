import type { ListDocumentCoverageApiResponse } from '../../api/generatedApi';

/** `count` is the number of assets whose certificate is in date today, expiring or not. */
export function summarizeCoverage(counts: ListDocumentCoverageApiResponse['counts']) {
  const count = counts.valid + counts.expiring;
  return { count, total: count + counts.expired + counts.missing };
}
