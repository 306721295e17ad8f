import type { APIRequestContext, FullConfig } from '@playwright/test';
import { signInByEmail } from '../../dev/signInByEmail';
import { testLogins, type TestRole } from '../../dev/testLogins';
import type { Credentials } from '../../src/services/Services';
import type { TestUser } from './Accounts';
import { ApiClient } from './ApiClient';

function getVariableName(role: string): string {
  return `E2E_${role.toUpperCase()}_CREDENTIALS`;
}

/** Global setup. Signs in once for all workers, because a new code replaces an address's last one. */
export default async function signInSeededUsers({ projects }: FullConfig): Promise<void> {
  const origin = String(projects[0]?.use.baseURL);
  for (const [role, { email }] of Object.entries(testLogins)) {
    process.env[getVariableName(role)] = JSON.stringify(await signInByEmail(origin, email));
  }
}

export function getSeededUser(request: APIRequestContext, role: TestRole): TestUser {
  const credentials: Credentials = JSON.parse(String(process.env[getVariableName(role)]));
  const api = new ApiClient(request, credentials.token);
  return { ...credentials, email: testLogins[role].email, api };
}
