export type TeamRoutes = {
  Team: undefined;
};

export const teamScreens = <></>;
