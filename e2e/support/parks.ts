import type { TestUser } from './Accounts';

export async function deleteOnlyPark({ user }: { user: TestUser }): Promise<void> {
  const [park] = await user.api.listItems('/parks');
  await user.api.delete(`/parks/${park.id}?name=${encodeURIComponent(park.name)}`);
}
