// A server, a socket and a reader around a live list's reducer. Each step is separate, so that a
// test can put them in any order.
import { listPosition, PRIORITIES } from '@domain/tickets';
import { RANK_OF } from '@/data/live-list/ranks';
import { reduceList } from '@/data/live-list/reducer';
import { hasAbove, startList } from '@/data/live-list/state';

const PAGE = 3;
const LONG_PAGE = 5;

export const FEED = {
  kind: { rankOf: RANK_OF['response:new'], onlyGrows: true },
  order: (a, b) => b.answeredAt.localeCompare(a.answeredAt) || b.seq - a.seq,
  /** A third of the answers are late, and many share their time with another. */
  make: (seq, n) => ({ answeredAt: new Date(1e6 + (seq >> 1) - (n % 3 ? 0 : n)).toISOString() }),
};

export const TICKETS = {
  kind: { rankOf: RANK_OF['ticket:updated'], onlyGrows: false },
  order: (a, b) => listPosition(a) - listPosition(b),
  make: (seq, n) => ({ number: seq, status: 'open', priority: PRIORITIES[n % PRIORITIES.length] }),
};

export class World {
  records = [];
  lastSeq = 0;
  /** Socket events on their way, or null while it is cut. */
  events = [];
  /** The server's reply to the list's request, once it has got there. */
  reply = null;
  hasFailed = false;
  /** The highest row that the reader has had in the list at its top, or scrolled up to. */
  highestSeen = null;

  constructor(model, { limits, stored, later }) {
    this.model = model;
    stored.forEach((n) => this.add(n));
    const page = stored.length > 0 ? this.pageAt({}) : undefined;
    later.forEach((n) => this.add(n));
    this.events = [];
    this.list = startList({ ...model.kind, limits }, page);
    this.send({ type: 'outdated' });
  }

  copy() {
    return Object.assign(Object.create(World.prototype), this);
  }

  get matching() {
    return this.records.filter((row) => row.matches).sort(this.model.order);
  }

  pageAt({ cursor, limit }) {
    const size = limit ? LONG_PAGE : PAGE;
    const rest = this.matching.filter(
      (row) => !cursor || this.model.order(JSON.parse(cursor), row) < 0,
    );
    return {
      items: rest.slice(0, size),
      nextCursor: rest.length > size ? JSON.stringify(rest[size - 1]) : null,
    };
  }

  send(event) {
    const list = reduceList(this.list, event);
    if (!list.request) this.reply = null;
    if (!this.list.isHeld || !list.isHeld) this.highestSeen = list.rows?.[0];
    this.list = reduceList(list, { type: 'readied', mayFollow: false });
  }

  announce(event) {
    this.events &&= [...this.events, event];
  }

  store(seq, n) {
    const hasMoved = this.records.some((known) => known.seq === seq);
    const row = { id: `r${seq}`, seq, hasMoved, matches: n % 7 !== 6, ...this.model.make(seq, n) };
    this.records = [...this.records.filter(({ id }) => id !== row.id), row];
    this.announce(row);
  }

  add(n) {
    this.store((this.lastSeq += 1), n);
  }

  burst(n) {
    for (let index = 0; index < n % 12; index += 1) this.add(n + index);
  }

  change(n) {
    const row = this.records[n % this.records.length];
    if (row && !this.model.kind.onlyGrows) this.store(row.seq, n >> 1);
  }

  erase(n) {
    const start = n % (this.records.length + 1);
    this.records = this.records.toSpliced(start, 1 + (n % 5));
    this.announce('erased');
  }

  hear() {
    if (!this.events?.length) return;
    const [row, ...rest] = this.events;
    this.events = rest;
    if (row === 'erased') return this.send({ type: 'erased' });
    if (this.list.rows) {
      const edited = this.list.rows.map((known) => (known.id === row.id ? row : known));
      this.send({ type: 'edited', page: { items: edited.filter(({ matches }) => matches) } });
    }
    this.send({ type: 'arrived', changes: new Map([[row.id, row.matches ? row : null]]) });
  }

  cut() {
    this.countAtCut ??= this.events.includes('erased') ? -1 : this.lastSeq - this.records.length;
    this.events = null;
  }

  reconnect() {
    const wasErased = !this.events && this.countAtCut !== this.lastSeq - this.records.length;
    Object.assign(this, { events: this.events ?? [], countAtCut: null, hasFailed: false });
    this.send({ type: 'outdated' });
    if (wasErased) this.announce('erased');
  }

  serve() {
    if (this.list.request) this.reply ??= this.pageAt(this.list.request.position);
  }

  deliver() {
    this.serve();
    if (this.reply) this.send({ type: 'replied', page: this.reply });
  }

  fail() {
    this.hasFailed ||= Boolean(this.list.request);
    this.send({ type: 'failed', error: new Error('No answer') });
  }

  rest() {
    this.send({ type: 'readied', mayFollow: true });
  }

  scroll(n) {
    const index = n % (this.list.rows?.length || 1);
    const topRow = this.list.rows?.[index];
    if (topRow && this.highestSeen)
      [this.highestSeen] = [topRow, this.highestSeen].sort(this.model.order);
    this.send({ type: 'scrolled', isAtTop: index === 0, topRow });
  }

  scrollToTop() {
    this.scroll(0);
  }

  nearEnd() {
    this.scroll(Math.max(0, (this.list.rows?.length ?? 0) - 1));
    this.send({ type: 'neared', name: 'below' });
  }

  nearStart() {
    this.send({ type: 'neared', name: 'above' });
  }

  tapPill() {
    this.send({ type: 'rewound' });
  }

  /** Lets all that is under way finish. Only a break or a failure leads to catching up. */
  settle() {
    if (!this.events || this.hasFailed) this.reconnect();
    while (this.events.length > 0) this.hear();
    for (let reads = 0; this.rest(), this.list.request; reads += 1) {
      if (reads > 500) throw new Error('The list never stops reading');
      this.deliver();
    }
  }

  readOn() {
    this.nearEnd();
    this.settle();
  }

  /** Every row met by scrolling to the end, and then back for as long as the list offers more. */
  scrollThrough() {
    const met = [...this.list.rows];
    while (this.list.hasMore) {
      this.readOn();
      met.push(...this.list.rows);
    }
    while (hasAbove(this.list)) {
      this.nearStart();
      this.settle();
      met.push(...this.list.rows);
    }
    return new Set(met.map(({ id }) => id));
  }
}
