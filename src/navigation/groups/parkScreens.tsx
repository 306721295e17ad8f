import { ParkDetailScreen } from '../../screens/parks/ParkDetailScreen';
import { ParkEditScreen } from '../../screens/parks/ParkEditScreen';
import { Stack } from '../stack';

export type ParkRoutes = {
  Parks: undefined;
  ParkDetail: { parkId: string };
  ParkEdit: { parkId: string } | undefined;
};

export const parkScreens = (
  <>
    <Stack.Screen name="ParkDetail" component={ParkDetailScreen} />
    <Stack.Screen name="ParkEdit" component={ParkEditScreen} />
  </>
);
