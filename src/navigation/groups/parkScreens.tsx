export type ParkRoutes = {
  Parks: undefined;
  ParkEdit: { parkId: string } | undefined;
};

export const parkScreens = <></>;
