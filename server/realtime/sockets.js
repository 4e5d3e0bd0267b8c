import { Server } from 'socket.io';
import { may } from '../../domain/roles.js';
import { identify } from '../accounts/sessions.js';
import { ACCESS_CHANGED, isAffected, isInAudience } from '../announcements.js';
import { bearerToken } from '../http/routing.js';
import { Problem, unavailable } from '../problems.js';
import { limitBacklogs } from './backlogs.js';

const RECHECK_MS = 60_000;

const accessOf = ({ role, siteIds }) => JSON.stringify([role, siteIds]);

export async function startSockets(httpServer, { database, bus, clock, log }) {
  const link = await database.linkProcesses();
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096, // Clients send nothing but their token.
    ...(link && { adapter: link.adapter }),
  });
  if (link) bus.joinOthers(io);
  await link?.listening;
  const everySocket = () => [...io.sockets.sockets.values()];
  const socketsOf = (orgId) =>
    [...(io.sockets.adapter.rooms.get(orgId) ?? [])].map((id) => io.sockets.sockets.get(id));
  let accessChanges = 0;

  /** Asks again if anyone's access changed meanwhile, as the answer could be from before it. */
  async function currentMember({ handshake }) {
    const token = handshake.auth.token ?? bearerToken(handshake.headers);
    for (;;) {
      const before = accessChanges;
      const { member } = await identify(database, token, clock());
      if (before === accessChanges) return member;
    }
  }

  async function recheck(socket, { tell }) {
    try {
      const member = await currentMember(socket);
      if (!socket.connected) return;
      const hasChanged = accessOf(member) !== accessOf(socket.data.member);
      socket.data = { member };
      if (tell || hasChanged) socket.emit('session:changed');
    } catch (error) {
      // Closing only the transport lets the client reconnect when the database is back.
      if (error instanceof Problem) socket.disconnect(true);
      else socket.conn.close(true);
    }
  }

  io.use(async (socket, next) => {
    try {
      socket.data.member = await currentMember(socket);
      next();
    } catch (error) {
      const { message, status } = error instanceof Problem ? error : unavailable();
      if (status !== 401) log.warn({ err: error }, 'Could not check a socket');
      next(Object.assign(new Error(message), { data: { status } }));
    }
  });
  io.on('connection', (socket) => socket.join(socket.data.member.orgId));

  function changeAccess(orgId, change) {
    accessChanges += 1;
    for (const socket of socketsOf(orgId)) {
      if (socket.data.isInDoubt || !isAffected(socket.data.member, change)) continue;
      socket.data.isInDoubt = true;
      recheck(socket, { tell: true });
    }
  }

  function emit(sockets, name, payload) {
    if (sockets.length > 0) io.local.to(sockets.map(({ id }) => id)).emit(name, payload);
  }

  function tellAudience(orgId, { name, payload, audience }) {
    const hears = ({ data }) => !data.isInDoubt && isInAudience(data.member, audience);
    const hearsAll = ({ data }) => !audience.staffPayload || may(data.member, 'manageTickets');
    const sockets = socketsOf(orgId).filter(hears);
    const staff = sockets.filter((socket) => !hearsAll(socket));
    emit(sockets.filter(hearsAll), name, payload);
    emit(staff, name, audience.staffPayload);
  }

  bus.subscribe((orgId, announcements) => {
    for (const announcement of announcements) {
      if (announcement.name === ACCESS_CHANGED) changeAccess(orgId, announcement.payload);
      else if (announcement.audience) tellAudience(orgId, announcement);
    }
  });

  // Covers an announcement that was lost between processes, and keeps a token in use alive.
  const rechecking = setInterval(async () => {
    for (const socket of everySocket()) await recheck(socket, { tell: false });
  }, RECHECK_MS);

  const stopLimiting = limitBacklogs(io);

  return {
    /** Clients see a lost connection, so they reconnect by themselves. */
    disconnectAll() {
      clearInterval(rechecking);
      stopLimiting();
      for (const { transport } of Object.values(io.engine.clients)) transport.socket.terminate();
      io.engine.close();
    },
    async close() {
      await io.sockets.adapter.close();
      await link?.close();
    },
  };
}
