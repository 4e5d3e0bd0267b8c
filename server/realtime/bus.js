import { randomUUID } from 'node:crypto';
import { deflateSync, inflateSync } from 'node:zlib';

// A PostgreSQL notification holds 8,000 bytes. The adapter would pass a longer message through a
// table, where it keeps people's text and is overtaken by shorter ones, so we send it in parts.
const PART_LENGTH = 7500;

/** Carries each commit's announcements to subscribers, in this process and in any others. */
export function createBus(log) {
  const subscribers = new Set();
  let relay = () => {};

  function deliver(orgId, announcements) {
    for (const subscriber of subscribers) {
      try {
        subscriber(orgId, announcements);
      } catch (err) {
        log.error({ err }, 'Could not deliver an announcement');
      }
    }
  }

  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },

    publish(orgId, announcements) {
      deliver(orgId, announcements);
      relay([orgId, announcements]);
    },

    /** Joins the other processes through Socket.IO's adapter. */
    joinOthers(io) {
      const self = randomUUID();
      const partsFrom = new Map();

      relay = (message) => {
        const packed = deflateSync(JSON.stringify(message), { level: 1 }).toString('base64');
        const count = Math.ceil(packed.length / PART_LENGTH);
        for (let index = 0; index < count; index += 1) {
          const part = packed.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
          io.serverSideEmit('commit', self, index, count, part);
        }
      };

      io.on('commit', (sender, index, count, part) => {
        const parts = index === 0 ? [] : partsFrom.get(sender);
        partsFrom.delete(sender);
        if (parts?.length !== index) return; // A part was lost with the connection.
        if (parts.push(part) < count) partsFrom.set(sender, parts);
        else deliver(...JSON.parse(inflateSync(Buffer.from(parts.join(''), 'base64'))));
      });
    },
  };
}
