import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLATFORMS, startPlatform } from '../chat/support/platforms.js';
import { connect } from '../chat/support/scene.js';
import { createTeam } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { openRow, openTab, see, shownText, tap } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';

const DEVICES = [{}, { colorScheme: 'dark', viewport: { width: 320, height: 844 } }];

for (const [index, kind] of PLATFORMS.entries()) {
  test(`a member links ${kind.name} to be reached with the app closed, and unlinks`, async (t) => {
    const platform = await startPlatform(t, kind);
    const { server, open } = await startApp(t, { env: platform.serverEnv });
    const { admin, staff } = await createTeam(server);
    const page = await open({ as: staff, ...DEVICES[index] });
    async function inspect(name) {
      await assertAccessible(page);
      await screenshot(page, `reach-${name}-${kind.id}`);
    }

    await openTab(page, 'Settings');
    await openRow(page, 'With the app closed');
    await see(page, 'An admin must first connect a chat channel.');
    await see(page, 'Only while the app is open');
    await tap(page, 'Back');
    await inspect('settings');

    const channel = await connect(admin, platform);
    const account = await channel.admit(await platform.service.addUser('robin'));
    await openRow(page, 'With the app closed');
    await tap(page, `Link ${kind.name}`);
    const code = await shownText(page, 'link code');
    await inspect('code');
    await account.say(code);
    await page.getByText(/^Linked as .*robin/).waitFor();
    await see(page, `You are mentioned in ${kind.name}.`);
    await inspect('linked');

    await tap(page, 'Unlink');
    await tap(page.getByRole('dialog').last(), 'Unlink');
    await see(page, 'Link your chat account.');
    assert.deepEqual(await staff.all('/me/chat-links'), []);
  });
}
