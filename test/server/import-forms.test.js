// Files of our own, each in the form that a survey tool or a spreadsheet gives it.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import {
  ALL_FOUR,
  COLUMNS,
  importFile,
  lines,
  longFile,
  preview,
  upload,
} from '../support/files.js';
import { addSurvey } from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const admin = await server.signUp({ timeZone: 'Europe/Berlin' });
const anySurvey = await addSurvey(admin);

const saved = (encoding, ...rows) => iconv.encode(`${rows.join('\r\n')}\r\n`, encoding);

/** Imports the file as the app does, with the dry run's guesses. Gives its responses, oldest first. */
async function readAsGuessed(file, query) {
  const survey = await addSurvey(admin);
  const { mapping, problems } = await preview(admin, survey, file, query);
  assert.deepEqual(problems, []);
  const { skipped } = await importFile(admin, survey, file, mapping);
  const responses = (await admin.all('/responses', { surveyId: survey.id })).reverse();
  return {
    skipped,
    rows: responses.map(({ answeredAt, score, comment }) => [answeredAt, score, comment]),
  };
}

// Each has a 9 with a comment, given on 4 March at 09:15 in Berlin, and a 0 on 25 June at 17:39.
const FORMS = {
  'Microsoft Forms, saved from Excel': {
    file: saved(
      'UTF-8',
      '\ufeffID,Start time,Completion time,Email,Name,How likely are you to recommend us?\xa0,Why?',
      '1,3/4/25 9:13:02,3/4/25 9:15:00,anonymous,,9,"Good, thanks"',
      '2,6/25/25 17:30:41,6/25/25 17:39:00,anonymous,,0,',
    ),
  },
  'Qualtrics, with three header rows and its own zone': {
    file: lines(
      'StartDate,EndDate,Status,Progress,Finished,ResponseId,LocationLatitude,Q1,Q2_NPS_GROUP,Q2,Q3',
      'Start Date,End Date,Response Type,Progress,Finished,Response ID,Location Latitude,Nights,Would you recommend us? - Group,Would you recommend us?,Any comments?',
      '"{""ImportId"":""startDate"",""timeZone"":""America/Denver""}","{""ImportId"":""endDate"",""timeZone"":""America/Denver""}",,,,,,,,"{""ImportId"":""QID2""}",',
      '2025-03-04 01:10:00,2025-03-04 01:15:00,0,100,1,R_1,52.5,2,3,9,"Good, thanks"',
      '2025-06-25 09:30:00,2025-06-25 09:39:00,0,100,1,R_2,52.5,1,1,0,',
    ),
  },
  'Typeform, newest first and in UTC': {
    file: lines(
      '#,How likely are you to *recommend* us?,Tell us more,Response Type,Start Date (UTC),Stage Date (UTC),Submit Date (UTC),Network ID',
      'odw4nzj1xg,0,,completed,2025-06-25 15:30:00,,2025-06-25 15:39:00,653e97acae',
      'k2ma81bbq0,9,"Good, thanks",completed,2025-03-04 08:10:00,,2025-03-04 08:15:00,1f0c22d9aa',
    ),
  },
  'LimeSurvey, led by an unfinished response': {
    skipped: 1,
    file: lines(
      '\ufeff"id","submitdate","lastpage","startlanguage","seed","startdate","datestamp","G01Q01","G01Q01[comment]"',
      '"1","","0","en","8812","2025-03-01 10:00:00","2025-03-01 10:00:00","",""',
      '"2","2025-03-04 09:15:00","1","en","1931","2025-03-04 09:10:00","2025-03-04 09:15:00","9","Good, thanks"',
      '"3","2025-06-25 17:39:00","1","en","4410","2025-06-25 17:30:00","2025-06-25 17:39:00","0",""',
    ),
  },
  'Excel in Germany, with a title': {
    comment: 'Schön; aber 5,50 € für Süßes',
    file: saved(
      'windows-1252',
      'Gästebefragung, Frühjahr, 2025;;;',
      ';;;',
      'Datum;Betrag;Bewertung;Kommentar',
      '04.03.2025 09:15;12,50;9,0;"Schön; aber 5,50 € für Süßes"',
      '25.06.2025 17:39;7,00;0,0;',
    ),
  },
  'Excel in France, with a sep line': {
    comment: 'Très bien, l’hôtel',
    file: saved(
      'windows-1252',
      'sep=;',
      'Date;Note;Commentaire',
      '04/03/2025 09:15;9;Très bien, l’hôtel',
      '25/06/2025 17:39;0;',
    ),
  },
  'Excel in Japan': {
    comment: '部屋はとても綺麗でしたが、朝食が冷たかったです。',
    file: saved(
      'Shift_JIS',
      '回答日時,評価,コメント',
      '2025/3/4 9:15,9,部屋はとても綺麗でしたが、朝食が冷たかったです。',
      '2025/6/25 17:39,0,',
    ),
  },
  'Excel in Korea': {
    comment: '방은 깨끗했지만 아침 식사가 차가웠습니다',
    file: saved(
      'EUC-KR',
      '일시,점수,의견',
      '2025-03-04 오전 9:15,9,방은 깨끗했지만 아침 식사가 차가웠습니다',
      '2025-06-25 오후 5:39,0,',
    ),
  },
  'Excel’s Unicode Text, in Russia': {
    comment: 'Чисто, спасибо',
    file: saved(
      'UTF-16LE',
      '\ufeffДата\tОценка\tКомментарий',
      '04.03.2025 9:15\t9\t"Чисто, спасибо"',
      '25.06.2025 17:39\t0\t',
    ),
  },
  'Excel, with dates left as numbers': {
    file: lines('When|Rating|Feedback', '45720.3854166667|9|Good, thanks', '45833.7354166667|0|'),
  },
  'a report, with details and groups above its header and units below': {
    file: [
      'Exported,2025-07-01',
      'Survey,Guest stay',
      'Visit,,Opinion,',
      'Room,Date,Score,Comment',
      ',local,points,',
      '101,4 Mar 2025 09:15,9 - Very likely,"Good, thanks"',
      ',,,',
      '102,25 Jun 2025 17:39,0 - Not at all,',
    ].join('\r'),
  },
  'pandas, whose times have no header': {
    file: lines(
      ',score,comment,comment',
      '2025-03-04 08:15:00+00:00,9.0,"Good, thanks",',
      '2025-06-25 15:39:00+00:00,0.0,,',
    ),
  },
  'a file edited on two systems': {
    file: 'Comment,Score,Date\r\n"Good, thanks",9,"2025-03-04 09:15"\r\n  \n,0,2025-06-25 17:39',
  },
};

for (const [name, { file, comment = 'Good, thanks', skipped = 0 }] of Object.entries(FORMS)) {
  test(`reads ${name}`, async () => {
    assert.deepEqual(await readAsGuessed(file), {
      skipped,
      rows: [
        ['2025-03-04T08:15:00.000Z', 9, comment],
        ['2025-06-25T15:39:00.000Z', 0, null],
      ],
    });
  });
}

test('which is the month is asked, unless some row shows it', async () => {
  const file = lines('Date,Score', '03/04/2025 12:00,9', '05/06/2025 12:00,9');
  const found = await preview(admin, anySurvey, file);
  assert.deepEqual([found.needsDateOrder, found.total, found.problems.length], [true, 2, 1]);
  const { fields } = expectRefusal(await upload(admin, anySurvey, file, COLUMNS), 422);
  assert.match(fields.dateOrder, /day or the month/);

  const firstDay = async (...given) => (await readAsGuessed(...given)).rows[0][0].slice(0, 10);
  assert.equal(await firstDay(file, { dateOrder: 'mdy' }), '2025-03-04');
  assert.equal(await firstDay(`${file}25/06/2025,9\n`), '2025-04-03');
  const bothWays = await upload(admin, anySurvey, `${file}25/06/2025,9\n06/25/2025,9\n`, COLUMNS);
  expectRefusal(bothWays, 422, /Line 5.*with the day first/);
});

const [HEADER, ANSWER] = ['Date,Score,Comment', '2024-03-05,9,ok'];

test('a bad first row is a problem, and one with no score is counted', async () => {
  const bad = [
    ...['yesterday,nine,cold', 'TBC,Excellent,cold', ',ten,wet', ',five stars,', ',nine?,'],
    ...[',Very likely,Please improve parking', 'no date,Very satisfied,No comment'],
  ];
  for (const row of bad) {
    expectRefusal(
      await upload(admin, anySurvey, lines(HEADER, row, ANSWER), COLUMNS),
      422,
      /Line 2/,
    );
  }
  for (const rows of [[',,cold'], ['yesterday,N/A,'], [',Response,Response', ',,cold']]) {
    const { total, skipped } = await preview(admin, anySurvey, lines(HEADER, ...rows, ANSWER));
    assert.deepEqual([total, skipped], [1, 1], rows.join());
  }
});

test('titles above the header and wording below it are passed over', async () => {
  for (const rows of [
    ['Guest survey, 1 Jan 2024 - 31 Mar 2024, all sites', HEADER],
    ['Survey data, Harbour Hotel, spring, all sites, all guests', HEADER],
    ['Guest survey,Spring,All sites', HEADER],
    [HEADER, 'Datum,Bewertung,Kommentar', 'Data,Ocena,Komentarz'],
    [HEADER, ',How likely are you to recommend us?,Why?'],
    [HEADER, 'Time of visit,The staff were friendly,'],
    [HEADER, ',Breakfast,Open-Ended Response'],
  ]) {
    const { columns, total, skipped, problems } = await preview(
      admin,
      anySurvey,
      lines(...rows, ANSWER),
    );
    assert.deepEqual([columns.join(), total, skipped, problems], [HEADER, 1, 0, []], rows.join());
  }
});

test('a few words show a file’s encoding, alone, repeated or after many plain rows', async () => {
  const comments = {
    'windows-1252': ['The Coke® wasn’t cold', '½', '20 m²', '£5 is a lot', 'José', 'Non è pulito'],
    'windows-1250': ['kitűnő', 'Nagyon jó, köszönöm, kitűnő', 'Dziękuję, bardzo dobrze'],
    'windows-1251': ['Да', 'Очень грязный туалет, нет мыла'],
    'windows-1254': ['Çok güzel, teşekkürler', 'Oda temiz değildi'],
    macintosh: ['Café très froid'],
    Shift_JIS: ['トイレが汚い', 'ゴミ'],
    GB18030: ['二楼厕所没有纸', '没有纸'],
    Big5: ['廁所很髒'],
    'UTF-16BE': ['Café'],
  };
  for (const [encoding, texts] of Object.entries(comments)) {
    for (const text of texts) {
      for (const above of [
        [],
        Array(500).fill(ANSWER),
        Array(2000).fill(`2024-03-06,9,"${text}"`),
      ]) {
        const file = saved(encoding, HEADER, ...above, `2024-03-06,9,"${text}"`);
        const { mapping, problems } = await preview(admin, anySurvey, file);
        assert.deepEqual([text, mapping.encoding, problems], [text, encoding, []]);
      }
    }
  }
});

test('a stray byte in UTF-8 is refused by its line', async () => {
  const row = '2024-03-05,9,Café';
  const file = Buffer.concat([saved('UTF-8', HEADER, row, row), saved('windows-1252', row)]);
  expectRefusal(await upload(admin, anySurvey, file, COLUMNS), 422, /Line 4.*not in the encoding/);
});

test('an encoding that is unclear is asked for, however late it shows', async () => {
  for (const [encoding, comment] of [
    ['windows-1256', 'خدمة ممتازة'],
    ['macintosh', 'The men’s room'],
  ]) {
    const file = saved(encoding, `${longFile(1000)}2026-01-01,9,,${comment}`);
    const { fields } = expectRefusal(await upload(admin, anySurvey, file, ALL_FOUR), 422);
    assert.match(fields.encoding, /CSV UTF-8/);
    assert.equal((await readAsGuessed(file, { encoding })).rows.at(-1)[2], comment);
    const wrong = await upload(admin, anySurvey, file, { ...ALL_FOUR, encoding: 'UTF-8' });
    expectRefusal(wrong, 422, /Line 1002.*not in the encoding/);
  }
});

test('the preview points out each reading that may not be what was meant', async () => {
  const file = saved(
    'windows-1252',
    'Date,Score,Comment',
    'when,stars,why',
    '30/03/2025 02:30,5,Café',
  );
  const { notes } = await preview(admin, anySurvey, file);
  const expected = [
    /windows-1252.*“Café”/,
    /from 1 to 5/,
    /Line 2.*header/,
    /Line 3.*skipped.*T03:30:00\+02:00/,
  ];
  assert.equal(notes.length, expected.length);
  for (const [at, words] of expected.entries()) assert.match(notes[at], words);
});

test('a file that cannot be read is refused with its cause', async () => {
  const start = 'Date,Score,Comment\n2025-01-01,9,Fine\n';
  const causes = [
    ['', /empty/],
    ['PK\x03\x04\x14\0', /workbook.*Save As.*CSV/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /workbook/],
    [gzipSync(start), /compressed/],
    ['2025-01-01,9,Fine\n2025-01-02,8,Good\n', /no header/],
    ['Date,Score\n', /no rows/],
    ['Date,Score\n2025-01-01,\n', /No row.*has a score/],
    ['Date,Score\nyesterday,9\n2025-01-01,9\n', /Line 2.*“yesterday”/],
    [`${start}2025-01-02,9,"Nice" room\n2025-01-03,9,"Fine"\n`, /Line 3.*quotation mark/],
    [`${start}2025-01-02,9,"Never closed\n${longFile(40_000)}`, /Line 3.*never ends/],
    [`${start}Average,9,\n`, /Line 3.*“Average” is not a date/],
  ];
  for (const [file, cause] of causes)
    expectRefusal(await upload(admin, anySurvey, file, COLUMNS), 422, cause);
});
