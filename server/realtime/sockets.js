import { Server } from 'socket.io';
import { ABILITIES, may } from '../../domain/roles.js';
import { identify } from '../accounts/sessions.js';
import { ACCESS_CHANGED } from '../announcements.js';
import { bearerToken } from '../http/routing.js';
import { Problem, unavailable } from '../problems.js';
import { limitBacklogs } from './backlogs.js';

const RECHECK_MS = 60_000;

const abilityRoom = (orgId, ability) => `${orgId}:${ability}`;
const memberRoom = (userId) => `member:${userId}`;

function seat(socket, member) {
  socket.data.member = member;
  socket.join(memberRoom(member.userId));
  for (const ability of ABILITIES) {
    const room = abilityRoom(member.orgId, ability);
    if (may(member, ability)) socket.join(room);
    else socket.leave(room);
  }
}

function unseat(socket) {
  for (const room of [...socket.rooms]) if (room !== socket.id) socket.leave(room);
}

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
      const roleChanged = member.role !== socket.data.member.role;
      seat(socket, member);
      if (tell || roleChanged) socket.emit('session:changed');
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
  io.on('connection', (socket) => seat(socket, socket.data.member));

  function changeAccess(orgId, userId) {
    accessChanges += 1;
    for (const socket of everySocket()) {
      const { member } = socket.data;
      if (member.orgId !== orgId || (userId && member.userId !== userId)) continue;
      unseat(socket);
      recheck(socket, { tell: true });
    }
  }

  function emit(name, payload, { rooms, except = [] }) {
    if (!rooms.some((room) => io.sockets.adapter.rooms.has(room))) return;
    io.local.to(rooms).except(except).emit(name, payload);
  }

  bus.subscribe((orgId, announcements) => {
    for (const { name, payload, audience = {} } of announcements) {
      if (name === ACCESS_CHANGED) changeAccess(orgId, payload.userId);
      const { ability, memberIds = [], theirPayload = payload } = audience;
      const able = ability ? [abilityRoom(orgId, ability)] : [];
      emit(name, payload, { rooms: able });
      emit(name, theirPayload, { rooms: memberIds.map(memberRoom), except: able });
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
