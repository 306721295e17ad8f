import { MoreScreen } from '../screens/more/MoreScreen';
import { listScreens } from './groups/listScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function MoreNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="More" component={MoreScreen} />
      {listScreens}
    </Stack.Navigator>
  );
}
