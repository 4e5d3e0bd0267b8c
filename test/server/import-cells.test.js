import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clockAt, dayAt } from '../../domain/calendar.js';
import { hasNoScore, readScore } from '../../server/files/reading/scores.js';
import { findDateOrder, timeReader } from '../../server/files/reading/times.js';
import { clocksOf } from '../../server/files/zones.js';
import { seeded } from '../support/seeded.js';

const NOW = Date.parse('2026-03-10T12:00:00Z');
const read = (cell, dateOrder = 'dmy') =>
  timeReader({ timeZone: 'Europe/Berlin', dateOrder }, NOW)(cell);

const SPELLINGS = {
  '2025-06-04T15:39:18Z': [
    ...['2025-06-04T17:39:18', ' 2025-06-04  17:39:18 ', '2025/6/4 17:39:18', '20250604T153918Z'],
    ...['2025-06-04T15:39:18Z', '2025-06-04 15:39:18 UTC', '2025-06-04 15:39:18.000000+00'],
    ...['2025-06-04T21:09:18+05:30', '2025-06-04 11:39:18 -0400', '2025-06-04 15:39:18 +0000 UTC'],
    ...['2025/06/04 5:39:18 PM AST', '2025/06/05 12:39:18 AM GMT+9', '4/6/25 5:39:18\u202fpm'],
    ...[
      '04.06.2025 17:39:18',
      '4. 6. 2025 17:39:18',
      '4.6.2025 klo 17.39.18',
      '04-06-2025 17:39:18',
    ],
    ...['4/6/2025, 5:39:18 p. m.', '2025. 6. 4. 오후 5:39:18', '2025年6月4日 下午5:39:18'],
    ...['２０２５／０６／０４　１７：３９：１８', '4 June 2025 at 17:39:18', '04-Jun-25 17:39:18'],
    ...['Wed, 04 Jun 2025 15:39:18 GMT', 'Wednesday, June 4th, 2025 5:39:18 PM'],
    ...['Wed Jun 04 2025 17:39:18 GMT+0200 (Central European Summer Time)'],
    ...['4. Juni 2025 17:39:18', '4 de junio de 2025, 17:39:18', '4 juin 2025 à 17:39:18'],
    ...['WIB', 'WITA', 'ChST', 'est', '(CEST)'].map((zone) => `2025-06-04 17:39:18 ${zone}`),
    ...[
      'Wed Jun 04 15:39:18 UTC 2025',
      'Wed Jun  4 17:39:18 2025',
      'Wed Jun 04 15:39:18 +0000 2025',
    ],
    ...['2025-06-04t15:39:18z', '2025-06-04 15:39:18 (UTC)', '2025-06-04 15:39:18 gmt'],
    ...['2025-06-04T16:39:18+01:00[Europe/London]', '17:39:18 04/06/2025', '2025-Jun-04 17:39:18'],
    ...['45812.735625', '45812,735625', '1749051558', '1749051558000'],
  ],
  '2025-06-03T22:00:00Z': ['2025-06-04', '20250604', '4/6/2025', 'Jun 4, 2025', '45812'],
  '2025-06-04T13:00:00Z': ['June 4, 2025 3pm', '2025-06-04 3 PM', '4 June 2025 at 3 p.m. est'],
  '2024-03-04T23:00:00Z': ['2024-Mar-05', '2024 March 5'],
  '2025-06-04T10:05:00Z': ['2025-06-04 12:05 PM', '04/06/2025 12h05'],
  '2025-06-04T15:39:18.120Z': ['2025-06-04T15:39:18.12Z', '2025-06-04 17:39:18,120999'],
  '1999-12-30T23:00:00Z': ['31/12/99'],
  '1965-03-03T23:00:00Z': ['1965-03-04'],
};

test('the usual spellings of a date give its time', () => {
  for (const [time, cells] of Object.entries(SPELLINGS)) {
    for (const cell of cells) assert.equal(read(cell).time, Date.parse(time), cell);
  }
});

test('what is not a past date is refused, and never rolled over', () => {
  const cells = [
    ...['yesterday', '2025', '2025-06', '4/6', 'June 2025', '17:39', '########', '7', '4 Foo 2025'],
    ...[
      '2025-02-29',
      '2025-13-01',
      '31/04/2025',
      '6/25/2025',
      '0000-00-00',
      '0025-06-04',
      '1/1/68',
    ],
    ...['2025-06-04 24:10', '2025-06-04 13:10 PM', '2025-06-04 10:60', '2025-06-04 5:39 nachm.'],
    ...['2025-06-04 3', '2025-06-04 13pm', '2025-06-04 9:30 night', '2025-06-04 5:39 CH'],
    ...['2025-06-04 17:39 Tokyo', '2025-06-04T17:39+25:00', '2026-03-10T12:00:01Z', '1.74905E+12'],
  ];
  for (const cell of cells) assert.deepEqual(Object.keys(read(cell)), ['fault'], cell);
});

test('a reading that rests on a convention comes with its doubt', () => {
  const doubts = [
    ['2025-03-30 02:30', '2025-03-30T01:30Z', /skipped/],
    ['2025-10-26 02:30', '2025-10-26T00:30Z', /twice/],
    ['4/6/25', '2025-06-03T22:00Z', /two digits/],
    ['45812', '2025-06-03T22:00Z', /spreadsheet/],
    ['1749051558', '2025-06-04T15:39:18Z', /Unix/],
    ['1980-01-01 00:00:00', '1979-12-31T23:00Z', /no date/],
  ];
  for (const [cell, time, words] of doubts) {
    assert.equal(read(cell).time, Date.parse(time), cell);
    assert.match(read(cell).doubt, words);
  }
  assert.equal(read('2025-10-26T02:30+01:00').doubt, undefined);
});

test('the order of day and month comes only from dates that show it', async () => {
  const orderOf = (...cells) => findDateOrder([cells]);
  assert.equal(await orderOf('03.04.2025', '2025-06-25', '25 Jun 2025', '31/31/2025'), null);
  assert.equal(await orderOf('03/04/2025', '25/06/2025'), 'dmy');
  assert.equal(await orderOf('03/04/25', '25/06/25'), 'dmy');
  assert.equal(await orderOf('3/4/25', '6/25/25'), 'mdy');
  assert.equal(await orderOf('31/12/23', '31/01/24'), 'dmy');
  assert.equal(await orderOf('15/12/23', '15/01/24'), 'dmy');
  assert.equal(await orderOf('25/03/98', '25/03/99'), 'dmy');
  assert.equal(await orderOf('24/12/20', '25/01/20'), null);
  assert.equal(await orderOf('25/03/14', '25/03/15'), null);
  assert.equal(read('25/03/14 12:00Z', 'ymd').time, Date.parse('2025-03-14T12:00Z'));
  assert.deepEqual(read('03/04/2025', null), { needsOrder: true });
});

test('a time is written as its zone’s clocks show it, and read back the same', () => {
  const zones = ['Europe/London', 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Apia'];
  const times = fc.noBias(fc.integer({ min: -1e12, max: NOW }));
  const holds = fc.property(fc.constantFrom(...zones), times, (zone, time) => {
    const written = clocksOf(zone).write(time);
    assert.equal(read(written).time, time);
    assert.ok(written.startsWith(`${dayAt(time, zone)}T${clockAt(time, zone)}`), written);
  });
  fc.assert(holds, seeded(500));
});

test('a score is read with or without its label, and only on the survey’s scale', () => {
  const nines = [
    ...['9', ' 9 ', '09', '9.0', '9,00', '9E+00', '９', '9/10', '9 out of 10', '9 stars'],
    ...['9 - Very likely', '9 (Likely)', '9=likely', '9 Très probable', 'Likely (9)', 'Likely - 9'],
  ];
  for (const cell of nines) assert.deepEqual(readScore(cell, 'nps'), { score: 9 }, cell);
  const others = [
    ...['11', '-9', '6.5', '1.000', '4/5', '90%', '9-10', '9 - 10', '9 or so', 'about 9'],
    ...['Very likely', 'true', '#DIV/0!', '0x9', 'A9', '9:00', '9-Oct'],
  ];
  for (const cell of others) assert.match(readScore(cell, 'nps').fault ?? '', /0 to 10/, cell);
  assert.match(readScore('0', 'csat').fault, /1 to 5/);
  assert.match(readScore('4/10', 'csat').fault, /out of 10/);
  assert.ok(['', ' ', 'N/A', 'NA', '-', 'NULL'].every(hasNoScore) && !hasNoScore('0'));
});
