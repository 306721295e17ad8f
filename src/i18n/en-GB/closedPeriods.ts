export const closedPeriods = {} as const;
