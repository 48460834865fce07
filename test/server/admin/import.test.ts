import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { importPeople } from '../../../server/src/admin/importPeople';
import { riderRoster } from '../../../server/src/admin/riders';
import { readSheet } from '../../../server/src/admin/sheet';
import { createWorld } from '../harness';

const world = await createWorld();
const folder = mkdtempSync(join(tmpdir(), 'pannier-import-'));
afterAll(async () => {
  await world.close();
  rmSync(folder, { recursive: true });
});

const HEADER = 'name,phone,email,vehicle,zone,payee ref';
const CLEAN = `${HEADER}
Zoé Lefèvre,+33639980101,zoe@pannier.test,bike,centre,00417
Ömer Çelik,+33639980102,,car,centre,
`;
const CLEAN_RIDERS = [
  {
    name: 'Zoé Lefèvre',
    phone: '+33639980101',
    email: 'zoe@pannier.test',
    vehicle: 'bike',
    zone: 'centre',
    payeeRef: '00417',
  },
  {
    name: 'Ömer Çelik',
    phone: '+33639980102',
    email: null,
    vehicle: 'car',
    zone: 'centre',
    payeeRef: null,
  },
];

/** Imports the files in turn and gives what the database then holds, leaving nothing behind. */
function imported(...files: (string | Buffer)[]) {
  return world.db.transaction(async (tx) => {
    await tx.run('SAVEPOINT untouched');
    const outcomes = [];
    for (const contents of files) {
      writeFileSync(join(folder, 'riders.csv'), contents);
      const outcome = readSheet(join(folder, 'riders.csv'), riderRoster.fields).then(({ rows }) =>
        importPeople(tx, riderRoster, rows),
      );
      outcomes.push(await outcome.catch((error) => error.message));
    }
    const riders = (await riderRoster.list(tx)).sort((a, b) => a.phone.localeCompare(b.phone));
    await tx.run('ROLLBACK TO untouched');
    return { riders, outcome: outcomes.at(-1) };
  });
}

test.each([
  ['nothing odd', CLEAN],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs in UTF-16', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['a byte-order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ';')],
  ['spaces around cells', CLEAN.replaceAll(',', ' , ')],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,,,\n')],
  ['a title row', `New riders, January;;;\n\n${CLEAN.replaceAll(',', ';')}`],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['numbers in national form', CLEAN.replace('+33639980101', '06 39 98 01 01').replace('+33', '')],
  [
    'other letter case and column order',
    `Zone,Full Name,E-Mail,PHONE,Vehicle Type,Payee_Ref
CENTRE,Zoé Lefèvre,Zoe@Pannier.test,+33639980101,Bike,00417
Centre,Ömer Çelik,,+33639980102,CAR`,
  ],
])('a list with %s imports like the clean one', async (_name, contents) => {
  expect((await imported(contents)).riders).toMatchObject(CLEAN_RIDERS);
});

test('every bad row is reported by number, and nothing changes', async () => {
  const { riders, outcome } = await imported(`Riders\n${CLEAN}
Ana,3.364E+10,,bike,centre,
,+33639980104,ana@,van,centre,
Bo,+33639980105,,bike,nowhere,
Cy,06 39 98 01 01,,bike,centre,
Dee, Jr,+33639980106,,bike,centre,7
`);
  expect(riders).toEqual([]);
  expect(outcome.split('\n')).toEqual([
    expect.stringMatching(/^Row 6: phone "3.364E\+10" was shortened by a spreadsheet/),
    'Row 7: name is missing; email "ana@" is not an e-mail address; vehicle "van" is not bike, motorbike or car',
    expect.stringMatching(/^Row 8: zone "nowhere" is not/),
    'Row 9: +33639980101 is also in row 3',
    expect.stringMatching(/^Row 10: has more cells than the header/),
    'Nothing was imported, because of 5 bad rows.',
  ]);
});

test.each([
  ['another encoding', Buffer.from(CLEAN, 'latin1'), 'save the file as "CSV UTF-8"'],
  ['a missing column', CLEAN.replace('vehicle', 'wheels'), 'no header row with the columns'],
  ['a doubled column', CLEAN.replace('email', 'mobile'), 'two columns for phone'],
])('a file with %s is refused with the cause', async (_name, contents, cause) => {
  expect(await imported(contents)).toEqual({ riders: [], outcome: expect.stringContaining(cause) });
});

test('a repeat adds only who is new, and changes nobody', async () => {
  const longer = `${CLEAN.replace('00417', 'elsewhere')}Ana,+33639980103,,bike,centre,\n`;
  const { riders, outcome } = await imported(CLEAN, longer);
  expect(riders).toMatchObject([...CLEAN_RIDERS, { name: 'Ana' }]);
  expect(outcome).toMatchObject({
    added: [{ name: 'Ana' }],
    known: [{ differences: ['payee ref'] }, { differences: [] }],
  });
});

test("somebody else's number is a bad row", async () => {
  const { outcome } = await imported(CLEAN, `${HEADER}\nAna,+33639980101,,bike,centre,\n`);
  expect(outcome).toContain('Row 2: +33639980101 already belongs to Zoé Lefèvre');
});
