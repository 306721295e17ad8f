import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import { signInByEmail } from '../../dev/signInByEmail';
import type { TestRole } from '../../dev/testLogins';
import type { Credentials } from '../../src/services/Services';
import { ApiClient } from './ApiClient';

export interface TestUser extends Credentials {
  email: string;
  api: ApiClient;
}

export interface TestMember extends TestUser {
  memberId: string;
  displayName: string;
}

export interface TestOrganisation {
  admin: TestMember;
  park: { id: string; name: string };
}

interface Invitation {
  displayName: string;
  role: TestRole;
  parkIds: string[];
}

export function createUniqueEmail(prefix = 'user'): string {
  return `${prefix}.${randomUUID().slice(0, 8)}@lakeside.example`;
}

/** Creates users through the public API and the e-mailed code. */
export class Accounts {
  constructor(
    private readonly request: APIRequestContext,
    private readonly origin: string,
  ) {}

  /** The default `email` gives a new user with no organisation. */
  async signIn(email = createUniqueEmail()): Promise<TestUser> {
    const credentials = await signInByEmail(this.origin, email);
    return { ...credentials, email, api: new ApiClient(this.request, credentials.token) };
  }

  async createOrganisation(): Promise<TestOrganisation> {
    const user = await this.signIn(createUniqueEmail('admin'));
    const displayName = 'Alice Hart';
    await user.api.post('/organisations', {
      name: 'Lakeside Holidays',
      displayName,
      park: { name: 'Birch Park', postcode: 'LA23 1LF' },
    });
    const { member, parks } = await user.api.get('/me');
    return { admin: { ...user, memberId: member.id, displayName }, park: parks[0] };
  }

  /** Invites a new address and signs it in, which accepts the invitation. */
  async addMember(admin: TestUser, invitation: Invitation): Promise<TestMember> {
    const email = createUniqueEmail(invitation.role);
    const member = await admin.api.post('/members', { ...invitation, email });
    const user = await this.signIn(email);
    return { ...user, memberId: member.id, displayName: invitation.displayName };
  }
}
