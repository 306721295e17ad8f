export const parks = {} as const;
