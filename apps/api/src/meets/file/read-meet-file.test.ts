import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32, deflateRawSync } from 'node:zlib';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openMeetFile } from './read-meet-file';

let folder: string;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'meet-file-'));
});
afterAll(() => rm(folder, { recursive: true }));

async function read(content: string | Buffer, name = 'meets.csv', order?: 'dmy' | 'mdy') {
  await writeFile(join(folder, name), content);
  const rows = [];
  for await (const row of (await openMeetFile(join(folder, name), order)).rows) rows.push(row);
  return rows;
}
const figures = (rows) => rows.map(({ meet, result }) => ({ meet, result }));

const HEADER =
  'Name,Sex,Event,BodyweightKg,WeightClassKg,Squat1Kg,Squat2Kg,Squat3Kg,TotalKg,Place,Country,Federation,Date,MeetCountry,MeetTown,MeetName';
const MEET = 'SAMPLE,2024-11-21,France,Besançon,Coupe d’été des régions';
const ROWS = [
  `Sample lifter 1 #2,M,SBD,133.1,120+,290,-305.5,,1005,1,Wales,${MEET}`,
  `Sample lifter 2,F,SBD,,82.5,-150,-150,-150,,DQ,,${MEET}`,
];
const CLEAN = [HEADER, ...ROWS].join('\n');

function zipOf(name: string, content: string): Buffer {
  const [nameBytes, data] = [Buffer.from(name), Buffer.from(content)];
  const packed = deflateRawSync(data);
  const fields = (...pairs: [number, number][]) =>
    Buffer.concat(
      pairs.map(([bytes, value]) => {
        const field = Buffer.alloc(bytes);
        field.writeUIntLE(value, 0, bytes);
        return field;
      }),
    );
  // prettier-ignore
  const common = fields([2, 20], [2, 0], [2, 8], [4, 0], [4, crc32(data)], [4, packed.length], [4, data.length], [2, nameBytes.length], [2, 0]);
  const local = Buffer.concat([fields([4, 0x04034b50]), common, nameBytes, packed]);
  const central = Buffer.concat([
    fields([4, 0x02014b50], [2, 20]),
    common,
    Buffer.alloc(14),
    nameBytes,
  ]);
  // prettier-ignore
  const end = fields([4, 0x06054b50], [4, 0], [2, 1], [2, 1], [4, central.length], [4, local.length], [2, 0]);
  return Buffer.concat([local, central, end]);
}

describe('results', () => {
  test('misses stay negative, blanks stay empty, and the venue is not the lifter’s home', async () => {
    const [first, second] = await read(CLEAN);
    expect(first.meet).toMatchObject({
      country: 'France',
      date: '2024-11-21',
      status: 'completed',
    });
    expect(first.result).toMatchObject({
      ...{ lifterName: 'Sample lifter 1 #2', weightClass: '120+', total: 1005 },
      ...{ squat1: 290, squat2: -305.5, squat3: null, bench1: null },
    });
    expect(second.result).toMatchObject({ bodyweight: null, total: null, place: 'DQ' });
    expect(second.meet.id).toBe(first.meet.id);
  });

  test.each([
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs and CRLF', CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
    [
      'a title, blank rows and a repeated header',
      `Results\n\n${HEADER}\n${ROWS[0]}\n,,\n${HEADER}\n${ROWS[1]}`,
    ],
    ['a header in capitals', CLEAN.replace(HEADER, HEADER.toUpperCase())],
    ['a thousands separator', CLEAN.replace('1005', '"1,005"')],
    ['month-first dates', CLEAN.replaceAll('2024-11-21', '11/21/24')],
    ['dates with the month’s name', CLEAN.replaceAll('2024-11-21', '21 Nov 2024')],
    ['a spreadsheet’s day numbers', CLEAN.replaceAll('2024-11-21', '45617')],
    ['a byte order mark', `\ufeff${CLEAN}`],
    ['UTF-16', iconv.encode(CLEAN, 'utf-16')],
    ['Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
  ])('%s read as the clean file does', async (_, content) => {
    expect(figures(await read(content))).toEqual(figures(await read(CLEAN)));
  });

  test('a zip with the file in a dated folder reads as the file does', async () => {
    const zip = zipOf('results-2024-12-01/results.csv', CLEAN);
    expect(await read(zip, 'results.zip')).toEqual(await read(CLEAN));
    await expect(read(zip.subarray(0, 100), 'cut.zip')).rejects.toThrow('not a whole zip');
  });

  test('an accent first met far down a UTF-8 file is not garbled', async () => {
    const plain = 'Sample lifter 3,M,SBD,90,93,,,,600,1,,SAMPLE,2024-01-01,,,Open\n'.repeat(6000);
    expect((await read(`${HEADER}\n${plain}${ROWS[0]}`)).at(-1).meet.town).toBe('Besançon');
  });

  test('bad rows are named by line, and the rows after them are read', async () => {
    const [good] = ROWS as [string];
    const bad = [good.replace('290', 'heavy'), good.replace('11-21', '02-30'), `${good}, 2nd day`];
    const rows = await read([HEADER, ...bad, good].join('\n'));
    expect(rows.map(({ line, fault }) => [line, fault])).toEqual([
      [2, 'Squat1Kg "heavy" is not a weight in kg.'],
      [3, expect.stringContaining('"2024-02-30" is not a date')],
      [4, expect.stringContaining('17 cells')],
      [5, undefined],
    ]);
  });

  test.each([
    ['a missing column', CLEAN.replace('TotalKg', 'Sum'), 'lacks these columns: TotalKg'],
    ['an empty file', '', 'no header row'],
    ['an unclosed quote', CLEAN.replace('Sample lifter 2', '"Sample'), 'Line 3: a quote'],
  ])('%s refuses the file', async (_, content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});

describe('upcoming meets', () => {
  const file = (...dates: string[]) =>
    ['Name,Federation,Date,Town', ...dates.map((date) => `Sample Open,SAMPLE,${date},Leeds`)].join(
      '\n',
    );
  const datesOf = (rows) => rows.map(({ meet }) => meet.date);

  test('a date that could be read both ways is not guessed', async () => {
    await expect(read(file('05/03/2027'))).rejects.toThrow(/Line 2.*--date-order/);
    expect(datesOf(await read(file('05/03/2027'), 'meets.csv', 'mdy'))).toEqual(['2027-05-03']);
    expect(datesOf(await read(file('05/03/2027', '25/03/2027')))).toEqual([
      '2027-03-05',
      '2027-03-25',
    ]);
  });

  test('a meet has the id that its results will have, whatever the apostrophe', async () => {
    const [upcoming] = await read(`Federation,Date,Country,Town,Name\n${MEET.replace('’', "'")}`);
    expect(upcoming).toMatchObject({ result: null, meet: { status: 'upcoming' } });
    expect(upcoming.meet.id).toBe((await read(CLEAN))[0].meet.id);
  });

  test('a meet with an Id keeps its id when it moves', async () => {
    const rows = await read(
      'Id,Name,Federation,Date\n7,Open,SAMPLE,2027-03-05\n7,Open,SAMPLE,2027-04-09',
    );
    expect(rows[0].meet.id).toBe(rows[1].meet.id);
  });
});
