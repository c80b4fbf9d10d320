import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { clinicForTests, SAMPLE_PDF } from '#test/clinic.js';

const clinic = clinicForTests();

const FORM_START =
  '--edge\r\nContent-Disposition: form-data; name="purpose"\r\n\r\nlicence\r\n' +
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="licence.pdf"\r\n\r\n';

test('a file that pauses exactly at the limit and then goes on is refused, not cut short', async () => {
  const upload = request(`${clinic.url}/files`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=edge' },
  });
  const replied = once(upload, 'response');
  upload.write(FORM_START);
  await new Promise(resolve => upload.write(Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES), resolve));
  // Each round trip gives the server turns in which to read what has been sent.
  for (let trip = 0; trip < 50; trip++) await clinic.stranger.get('/health');
  upload.end('the rest\r\n--edge--\r\n');

  const [reply] = await replied;
  assert.deepEqual([reply.statusCode, (await json(reply)).error?.code], [413, 'file_too_large']);
});
