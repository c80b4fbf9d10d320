import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { openPglite } from '#platform/database/durable-pglite.js';
import { openKeptClinic, read, RELEASES } from './reading.js';

const versions = readdirSync(RELEASES).flatMap(name => /^(.+)\.tar\.xz$/.exec(name)?.[1] ?? []);

/** `now` cut down to the fields of `kept`, since a later release may add some. Cursors are not data. */
function onlyAsIn(kept, now) {
  if (kept === null || typeof kept !== 'object' || !now) return now;
  if (Array.isArray(kept)) return now.map((item, index) => onlyAsIn(kept[index], item));
  const fieldOf = name => [name, name === 'next_cursor' ? kept[name] : onlyAsIn(kept[name], now[name])];
  return Object.fromEntries(Object.keys(kept).map(fieldOf));
}

/** Otherwise licences and prescriptions would expire as the years pass. */
async function setClock(folder, instant) {
  const database = await openPglite(folder);
  await database.query('update installation set clock_offset_ms = $1', [Date.parse(instant) - Date.now()]);
  await database.close();
}

test('a database is kept', () => assert.notEqual(versions.length, 0));

for (const version of versions) {
  test(`a database made by ${version} opens whole, and takes new records`, async t => {
    const { keptAt, replies } = JSON.parse(gunzipSync(readFileSync(new URL(`${version}.json.gz`, RELEASES))));
    const folder = mkdtempSync(join(tmpdir(), 'telepsych-'));
    execFileSync('tar', ['-xJf', fileURLToPath(new URL(`${version}.tar.xz`, RELEASES)), '-C', folder]);
    await setClock(folder, keptAt);
    const clinic = await openKeptClinic(folder);
    t.after(() => clinic.stop().then(() => rmSync(folder, { recursive: true })));

    for (const [path, kept] of Object.entries(replies))
      assert.deepEqual(onlyAsIn(kept, await read(clinic, path)), kept, path);

    const { psychiatrist } = clinic;
    const [{ id, revision }] = (await psychiatrist.get('/prescriptions?status=draft')).items;
    const signed = await psychiatrist.post(`/prescriptions/${id}/sign`, {
      password: psychiatrist.password,
      revision,
    });
    assert.equal(signed.status, 'signed');
  });
}
