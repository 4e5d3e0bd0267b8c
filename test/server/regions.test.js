import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRegion, addRule, addSite, createTeam, idsOf, setScope } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const namesAt = async (member, path, query) =>
  (await member.all(path, query)).map(({ name }) => name);
const scopeOf = async (member) => (await member.read('/me')).member.scope;
const paste = async (admin, names, details) =>
  expectStatus(await admin.post('/sites/bulk', { names, ...details }), 200);

async function createChain() {
  const team = await createTeam(server);
  const { admin } = team;
  const [north, south] = [await addRegion(admin, 'North'), await addRegion(admin, 'South')];
  const leeds = await addSite(admin, 'Leeds', { regionId: north.id });
  const dover = await addSite(admin, 'Dover', { regionId: south.id });
  return { ...team, north, south, leeds, dover, depot: await addSite(admin, 'Depot') };
}

test('regions are listed in natural order, searched and renamed, and have no twins', async () => {
  const admin = await server.signUp();
  const ten = await addRegion(admin, ' Área 10 ');
  await addRegion(admin, 'Area 2');
  assert.deepEqual(await namesAt(admin, '/regions', { limit: 1 }), ['Area 2', 'Área 10']);
  assert.deepEqual(await namesAt(admin, '/regions', { q: 'area 1' }), ['Área 10']);
  assert.deepEqual(await admin.all('/regions', { ids: `${ten.id},unknown` }), [ten]);
  expectRefusal(await admin.post('/regions', { name: 'area  10' }), 409, /Área 10/);
  expectRefusal(await admin.patch(`/regions/${ten.id}`, { name: 'AREA 2' }), 409, /Area 2/);
  assert.equal((await admin.change(`/regions/${ten.id}`, { name: 'Area 10' })).name, 'Area 10');
});

test('a site’s region and person are set, kept and cleared, and a leaver frees theirs', async () => {
  const { admin, staff, north, depot } = await createChain();
  const path = `/sites/${depot.id}`;
  const shown = ({ regionName, assigneeName }) => [regionName, assigneeName];
  await admin.change(path, { regionId: north.id, assigneeId: staff.userId });
  assert.deepEqual(shown(await admin.change(path, { name: 'Yard' })), ['North', 'Sam Staff']);
  assert.deepEqual(await namesAt(admin, '/sites', { regionId: north.id }), ['Leeds', 'Yard']);
  assert.deepEqual(shown(await admin.change(path, { regionId: null })), [null, 'Sam Staff']);
  assert.deepEqual(await namesAt(admin, '/sites', { regionId: 'none' }), ['Yard']);
  expectStatus(await staff.delete('/me'), 204);
  assert.equal((await admin.read(path)).assigneeId, null);
  expectRefusal(await admin.patch(path, { assigneeId: staff.userId }), 422, /Assignee/);
});

test('a scope outlasts a change of role, except to admin', async () => {
  const { admin, staff, leeds } = await createChain();
  const path = `/members/${staff.userId}`;
  const scope = { regionIds: [], siteIds: [leeds.id] };
  await setScope(admin, staff, { siteIds: [leeds.id, leeds.id] });
  assert.deepEqual((await admin.change(path, { role: 'manager' })).scope, scope);
  expectRefusal(await admin.patch(path, { role: 'admin', scope }), 422, /admin/);
  await admin.change(path, { role: 'admin' });
  assert.equal(await scopeOf(staff), null);
  expectRefusal(await admin.patch(path, { scope }), 422, /admin/);
  await admin.change(path, { role: 'staff', scope });
  assert.deepEqual(await scopeOf(staff), scope);
});

test('a scope that is misspelt, too long or another organisation’s changes nothing', async () => {
  const [{ admin, manager, north, leeds }, theirs] = [await createChain(), await createChain()];
  const { scope: before } = await setScope(admin, manager, { regionIds: [north.id] });
  for (const scope of [
    '',
    { regions: [north.id] },
    { regionIds: [theirs.north.id] },
    { siteIds: [north.id] },
    { siteIds: Array(101).fill(leeds.id) },
  ]) {
    expectRefusal(await admin.patch(`/members/${manager.userId}`, { scope }), 422);
  }
  assert.deepEqual(await scopeOf(manager), before);
});

test('neither a colleague’s scope nor a region’s count shows sites outside the caller’s', async () => {
  const { admin, manager, staff, north, leeds, dover } = await createChain();
  await setScope(admin, manager, { regionIds: [north.id] });
  await setScope(admin, staff, { siteIds: [leeds.id, dover.id] });
  const [colleague] = await manager.all('/members', { role: 'staff' });
  assert.deepEqual(colleague.scope.siteIds, [leeds.id]);
  assert.deepEqual(
    (await manager.all('/regions')).map(({ siteCount }) => siteCount),
    [1, 0],
  );
  assert.deepEqual(await namesAt(manager, '/sites', { ids: `${leeds.id},${dover.id}` }), ['Leeds']);
});

test('deleting a region waits for its rules, frees its sites and widens no scope', async () => {
  const { admin, manager, north, leeds } = await createChain();
  await setScope(admin, manager, { regionIds: [north.id] });
  const rule = await addRule(admin, { regionId: north.id });
  const path = `/regions/${north.id}`;
  assert.equal(expectRefusal(await admin.delete(path), 409, /alert rule/).code, 'region_in_use');
  await admin.delete(`/alert-rules/${rule.id}`);

  const socket = await manager.listen();
  expectStatus(await admin.delete(path), 204);
  await socket.waitFor('session:changed');
  assert.equal((await admin.read(`/sites/${leeds.id}`)).regionId, null);
  assert.deepEqual(await scopeOf(manager), { regionIds: [], siteIds: [] });
  assert.deepEqual(await manager.all('/sites'), []);
});

test('many sites move at once, and those who lose them are told', async () => {
  const { admin, manager, north, south, leeds, dover, depot } = await createChain();
  const path = `/regions/${north.id}/sites`;
  await setScope(admin, manager, { regionIds: [south.id] });
  const socket = await manager.listen();

  expectRefusal(await admin.patch(path, { remove: [leeds.id], add: ['unknown'] }), 422, /Site/);
  assert.equal((await admin.change(path, { remove: [dover.id] })).siteCount, 1);
  assert.deepEqual(await namesAt(manager, '/sites'), ['Dover']);

  await admin.change(path, { add: [dover.id, depot.id], remove: [leeds.id] });
  await socket.waitFor('session:changed');
  assert.deepEqual(await namesAt(admin, '/sites', { regionId: north.id }), ['Depot', 'Dover']);
  assert.deepEqual(await manager.all('/sites'), []);
});

test('500 sites are added by one request, and put in a region by another', async () => {
  const admin = await server.signUp();
  const names = Array.from({ length: 500 }, (_, index) => `Branch ${index + 1}`);
  assert.deepEqual(await paste(admin, names.join('\r\n')), { added: 500, moved: 0, skipped: [] });
  assert.equal((await paste(admin, names.join('\n'))).added, 0);
  assert.deepEqual(await namesAt(admin, '/sites'), names);
  const add = idsOf(await admin.all('/sites'));
  const { id } = await addRegion(admin);
  assert.equal((await admin.change(`/regions/${id}/sites`, { add })).siteCount, 500);
});

test('a pasted twin is skipped with its line, and moves only when that is asked for', async () => {
  const { admin, north, depot } = await createChain();
  await admin.change(`/sites/${depot.id}`, { archived: true });
  const [names, regionId] = ['York\n\ndover\nYÖRK \nDepot\n', north.id];
  assert.deepEqual(await paste(admin, names, { regionId }), {
    added: 1,
    moved: 0,
    skipped: [
      { line: 3, name: 'dover', reason: 'exists' },
      { line: 4, name: 'YÖRK', reason: 'repeated' },
      { line: 5, name: 'Depot', reason: 'archived' },
    ],
  });
  assert.equal((await paste(admin, names, { moveExisting: true })).moved, 0);
  assert.equal((await paste(admin, names, { regionId, moveExisting: true })).moved, 1);
  assert.deepEqual(await namesAt(admin, '/sites', { regionId }), ['Dover', 'Leeds', 'York']);
});

test('names are read as spreadsheets and documents copy them', async () => {
  for (const [pasted, names] of [
    ['\ufeffBar\t\t\r\n\t\r\n\tSpa\u00a0\r\n', ['Bar', 'Spa']],
    ['Bar\rSpa\u200b\u2028Zoo', ['Bar', 'Spa', 'Zoo']],
    ['"Floor 1\nwest"\n"The ""Crown"""', ['Floor 1 west', 'The "Crown"']],
    ['"Crown" Inn\nLeeds, east\nPier 12"', ['"Crown" Inn', 'Leeds, east', 'Pier 12"']],
    ['•\tBar\n• Spa\n-1 Basement', ['-1 Basement', 'Bar', 'Spa']],
    ['🚻'.repeat(60), ['🚻'.repeat(60)]],
  ]) {
    const admin = await server.signUp();
    await paste(admin, pasted);
    assert.deepEqual(await namesAt(admin, '/sites'), names);
  }
});

test('a list with a bad line names it, and adds nothing', async () => {
  const admin = await server.signUp();
  for (const [names, words] of [
    [`"Bar\nwest"\n\n${'x'.repeat(61)}`, /^Line 4, “x+…”, has over 60 characters/],
    ['Bar\nLeeds\tNorth', /^Line 2, “Leeds”, has more than one cell/],
    [Array.from({ length: 2001 }, (_, index) => index).join('\n'), /2,000 names.*line 2001/],
    [' \n\t\n', /at least one name/],
  ]) {
    const { fields } = expectRefusal(await admin.post('/sites/bulk', { names }), 422);
    assert.match(fields.names, words);
  }
  assert.deepEqual(await admin.all('/sites'), []);
});
