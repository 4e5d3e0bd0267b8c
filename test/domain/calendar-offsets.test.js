import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockAt, dayAt, utcOffsetAt } from '../../domain/calendar.js';

const WINTER = Date.parse('2026-01-31T18:29:59.999Z');
const SUMMER = Date.parse('2026-06-30T23:00:00Z');

test('an offset is in whole minutes, and follows clock changes', () => {
  const offsetsOf = (zone) => [WINTER, SUMMER].map((time) => utcOffsetAt(time, zone));
  assert.deepEqual(offsetsOf('Europe/London'), [0, 60]);
  assert.deepEqual(offsetsOf('America/St_Johns'), [-210, -150]);
  assert.deepEqual(offsetsOf('Asia/Kathmandu'), [345, 345]);
  assert.deepEqual(offsetsOf('Pacific/Kiritimati'), [840, 840]);
});

test('every zone’s offset gives the day and time that its name gives', () => {
  for (const zone of Intl.supportedValuesOf('timeZone')) {
    for (const time of [WINTER, SUMMER]) {
      const offset = utcOffsetAt(time, zone);
      assert.equal(dayAt(time, offset), dayAt(time, zone), zone);
      assert.equal(clockAt(time, offset), clockAt(time, zone), zone);
    }
  }
});
