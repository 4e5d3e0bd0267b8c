/** Everything that a member can read, by address. */
export async function readEverything(member) {
  const replies = { '/me': await member.read('/me') };
  const list = async (path) => (replies[path] = await member.all(path));
  const tickets = [...(await list('/tickets')), ...(await list('/tickets?segment=resolved'))];
  for (const { id } of tickets) await list(`/tickets/${id}/events`);
  const others = ['/alerts', '/alert-rules', '/members', '/sites', '/surveys', '/integrations'];
  for (const path of [...others, '/responses', '/kpis/sites?kind=nps']) await list(path);
  for (const path of ['/kpis?period=90', '/kpis/trend?kind=nps'])
    replies[path] = await member.read(path);
  return replies;
}
