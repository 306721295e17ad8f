import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { AppProviders } from '../src/AppProviders';
import { MembershipProvider } from '../src/components/session/MembershipProvider';
import { Stack, STACK_OPTIONS } from '../src/navigation/stack';
import { NavigationContainer } from '@react-navigation/native';
import { buildMe } from './factories';
import { mockApi } from './mockApi';

/** Returns a fake phone that is signed in as `me`, and a mock server that answers `handlers`. */
export function createSignedInPhone({
  role = 'staff',
  me = buildMe({ role }),
  handlers = {},
  services = createFakeServices(),
} = {}) {
  services.tokenStore.credentials = { userId: me.userId, token: `token-${me.userId}` };
  return { services, api: mockApi({ 'GET /me': me, ...handlers }) };
}

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders `component` as a pushed screen with a real store. Going back shows "Previous screen";
 * navigation to any other route is recorded in `navigations`.
 */
export async function renderScreen(component, { params = undefined, ...phoneOptions } = {}) {
  const { services, api } = createSignedInPhone(phoneOptions);
  const navigations = [];
  render(
    <AppProviders services={services}>
      <MembershipProvider>
        <NavigationContainer
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
          onUnhandledAction={({ payload }) => navigations.push(payload)}
        >
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Subject" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </MembershipProvider>
    </AppProviders>,
  );
  await screen.findByText('Previous screen', { includeHiddenElements: true });
  return { services, api, navigations, user: userEvent.setup() };
}
