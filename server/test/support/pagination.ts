/** Follows `nextCursor` and returns the items of every page. */
export async function listEveryPage(member, path, query = {}) {
  const { body } = await member.client.get(path).query(query).expect(200);
  const cursor = body.nextCursor;
  return cursor
    ? [...body.items, ...(await listEveryPage(member, path, { ...query, cursor }))]
    : body.items;
}
