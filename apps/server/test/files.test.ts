import { fileIdOf, filesApi, limits } from '@laeretid/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../src/core';
import { blankPicture, openOffice, startTestServer, type TestOffice, type TestServer } from './support';

let server: TestServer;
let office: TestOffice;
beforeAll(async () => {
  server = await startTestServer();
  office = await openOffice(server);
});
afterAll(() => server.close());

const pdf = '%PDF-1.4\n%%EOF';
const upload = async (bytes: Uint8Array | string) =>
  (await office.admin.call(filesApi.upload, { file: { name: 'fil.txt', bytes } })).url;

test('a photo is turned upright and loses its location', async () => {
  const photo = blankPicture(40, 20)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 23/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const stored = await office.admin.call(filesApi.get, { id: fileIdOf(await upload(await photo.jpeg().toBuffer())) });
  const { width, height, exif } = await sharp(stored).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test('the content decides what is refused', async () => {
  const huge = await blankPicture(8, 8).jpeg().toBuffer();
  huge.fill(0x40, huge.indexOf('ffc0', 0, 'hex') + 5, huge.indexOf('ffc0', 0, 'hex') + 9);
  const cases: [Uint8Array | string, number, string][] = [
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', 415, 'file_type_refused'],
    ['', 415, 'file_type_refused'],
    [huge.subarray(0, 30), 415, 'image_unreadable'],
    [huge, 413, 'image_too_large'],
    [pdf.padEnd(limits.fileBytes + 1), 413, 'file_too_large'],
  ];
  for (const [bytes, status, code] of cases) {
    expect(await office.admin.refusal(filesApi.upload, { file: { name: 'bilde.jpg', bytes } })).toMatchObject({
      status,
      code,
    });
  }
});

test('a file is seen with its record, and one that no record took is cleared with stray bytes', async () => {
  const { company, contact, apprentice } = await office.addApprenticeship();
  const [documentUrl, loose] = [await upload(pdf), await upload(pdf)];
  const id = fileIdOf(documentUrl);
  expect((await contact.refusal(filesApi.get, { id })).status).toBe(404);
  await office.addContract(company, await office.addApprentice('Ola Berg'), { documentUrl });
  expect(String(await contact.call(filesApi.get, { id }))).toBe(pdf);
  expect((await apprentice.refusal(filesApi.get, { id })).status).toBe(404);

  await server.services.files.write(newId(), Buffer.from(pdf));
  await server.runDailyJob();
  expect(await server.services.files.ids()).toContain(fileIdOf(loose));
  server.setClock(new Date(Date.now() + 3 * 86_400_000).toISOString());
  await server.runDailyJob();
  expect(await server.services.files.ids()).toEqual([id]);
});

// Made with libheif: 128 by 64, red beside blue, and marked as turned a quarter like an iPhone's portrait photo.
const heic = Buffer.from(
  [
    'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUxtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAACJpbG9jAAAA',
    'AERAAAEAAQAAAAABcAABAAAAAAAAADEAAAAjaWluZgAAAAAAAQAAABVpbmZlAgAAAAABAABodmMxAAAAAA5waXRtAAAAAAABAAAAzGlwcnAAAACt',
    'aXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwNgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQGEAAQArQgEBA3AAAAMAkAAAAwAA',
    'AwAeoBAgQWW6kkprm4CGgwIAAAMAMgAAAwACEGIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAIAAAABAAAAAEHBpeGkAAAAAAwgICAAAAAlpcm90',
    'AwAAABdpcG1hAAAAAAAAAAEAAQSBAgOEAAAAOW1kYXQAAAAtKAGvE4DmqHDT//4mlH/9OueH6eXS0nm9lAH//WmpI/wqHf/rQTlKx//0pMC/',
  ].join(''),
  'base64',
);

test('a HEIC photo is stored as an upright JPEG', async () => {
  const stored = sharp(await office.admin.call(filesApi.get, { id: fileIdOf(await upload(heic)) }));
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 128 });
  const [red, , blue] = await stored.raw().toBuffer();
  expect([red > 200, blue < 50]).toEqual([true, true]);
});
