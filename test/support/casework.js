import { addRegion, addSite, createTeam, setScope } from './fixtures.js';

/**
 * A team with a Lobby and a Spa in the North, and a Pier in no region. The `manager`, `staff` and
 * their `colleague` have the North as their scope.
 */
export async function createNorthernTeam(server) {
  const team = await createTeam(server);
  const { admin, manager, staff } = team;
  const colleague = await admin.invite('staff', 'Cleo Cleaner');
  const north = await addRegion(admin);
  const lobby = await addSite(admin, 'Lobby', { regionId: north.id });
  const spa = await addSite(admin, 'Spa', { regionId: north.id });
  const pier = await addSite(admin, 'Pier');
  for (const member of [manager, staff, colleague]) {
    await setScope(admin, member, { regionIds: [north.id] });
  }
  return { ...team, colleague, north, lobby, spa, pier };
}
