export const incidents = { report: 'Report' } as const;
