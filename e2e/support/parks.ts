export async function deleteOnlyPark({ user }) {
  const [park] = await user.api.listItems('/parks');
  await user.api.delete(`/parks/${park.id}?name=${encodeURIComponent(park.name)}`);
}
