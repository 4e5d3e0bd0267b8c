import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  dayAt,
  dayFromNumber,
  dayNumber,
  groupDays,
  HOUR_MS,
  isDay,
  isTimeZone,
  startOfDay,
} from '../../domain/calendar.js';
import { daysEnding } from '../support/days.js';
import { seeded } from '../support/seeded.js';

const startOf = (day, zone) => new Date(startOfDay(day, zone)).toISOString();
const hoursIn = (day, zone) =>
  (startOfDay(addDays(day, 1), zone) - startOfDay(day, zone)) / HOUR_MS;

test('one moment falls on different days in different zones', () => {
  assert.equal(dayAt('2025-05-31T15:30:00Z', 'Asia/Tokyo'), '2025-06-01');
  assert.equal(dayAt('2025-05-31T15:30:00Z', 'UTC'), '2025-05-31');
  assert.equal(dayAt('2025-05-31T10:30:00Z', 'Pacific/Kiritimati'), '2025-06-01');
  assert.equal(dayAt('2025-05-31T10:30:00Z', 'Pacific/Pago_Pago'), '2025-05-30');
});

test('a day can start at a quarter past the hour', () => {
  assert.equal(startOf('2026-01-10', 'Asia/Kathmandu'), '2026-01-09T18:15:00.000Z');
});

test('a clock change makes a day shorter or longer', () => {
  assert.equal(hoursIn('2026-03-29', 'Europe/London'), 23);
  assert.equal(hoursIn('2026-10-25', 'Europe/London'), 25);
  assert.equal(hoursIn('2025-10-05', 'Australia/Lord_Howe'), 23.5);
});

test('where the clock skips midnight, the day starts at 01:00', () => {
  assert.equal(startOf('2024-09-08', 'America/Santiago'), '2024-09-08T04:00:00.000Z');
  assert.equal(startOf('2024-03-31', 'Asia/Beirut'), '2024-03-30T22:00:00.000Z');
});

test('where midnight comes twice, the day starts at the first', () => {
  assert.equal(startOf('2024-11-03', 'America/Havana'), '2024-11-03T04:00:00.000Z');
  assert.equal(hoursIn('2024-11-03', 'America/Havana'), 25);
});

test('a day that a zone skipped altogether is empty', () => {
  assert.equal(hoursIn('2011-12-30', 'Pacific/Apia'), 0);
});

test('in every zone, a day begins exactly where the day before ends', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const days = fc.integer({ min: dayNumber('2020-01-01'), max: dayNumber('2035-01-01') });
  fc.assert(
    fc.property(zones, days.map(dayFromNumber), (zone, day) => {
      const start = startOfDay(day, zone);
      assert.equal(dayAt(start, zone), day);
      assert.equal(dayAt(start - 1, zone), addDays(day, -1));
    }),
    seeded(500),
  );
});

test('a period includes its last day and counts leap days', () => {
  assert.deepEqual(daysEnding('2024-03-01', 3), ['2024-02-28', '2024-02-29', '2024-03-01']);
  assert.deepEqual(daysEnding('2026-01-01', 2), ['2025-12-31', '2026-01-01']);
});

test('weeks start on Monday and are cut to the period', () => {
  const weeks = groupDays(daysEnding('2026-03-17', 12), 'week');
  assert.deepEqual(
    weeks.map((days) => [days[0], days.length]),
    [
      ['2026-03-06', 3],
      ['2026-03-09', 7],
      ['2026-03-16', 2],
    ],
  );
});

test('only real dates are days, and only IANA names are zones', () => {
  assert.ok(isDay('2024-02-29'));
  for (const text of [
    '2026-02-29',
    '2026-13-01',
    '2026-3-1',
    '29/03/2026',
    '2026-03-29T00:00',
    '',
  ]) {
    assert.equal(isDay(text), false, text);
  }
  assert.ok(isTimeZone('Europe/London'));
  assert.equal(isTimeZone('Europe/Atlantis'), false);
});
