import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { LIMITS } from '@/core/limits';
import { PHOTO_SIZES } from '@/core/photos';
import { fileName } from '@/server/photos/photos';
import { load } from '@/server/db/records';
import { photoForm, picture } from '@/test/support/photos';
import { startServer, type Member, type TestServer } from '@/test/support/server';

const NOW = '2027-03-10T12:00:00.000Z';

let server: TestServer;
let adviser: Member;
let owner: Member;
let farmId: string;

beforeAll(async () => {
  server = await startServer({ now: NOW });
  adviser = await server.signUp('adviser');
  owner = await server.signUp('owner');
  farmId = (await server.join(owner, adviser)).id;
});
afterAll(() => server.stop());

const upload = async (fields = {}, file?: Buffer) =>
  server.call('POST', '/photos', owner, await photoForm({ farmId, ...fields }, file));

async function recordOf(fields) {
  const id = randomUUID();
  expect((await upload({ id, ...fields })).body).toEqual({ remoteUrl: `/photos/${id}` });
  return (await load(server.db, 'photo', id)).record;
}

const download = async (url) => sharp((await server.call('GET', url, adviser)).body);

test('a photo needs only its file and its farm', async () => {
  const { body } = await upload();
  const image = await download(body.remoteUrl);
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('its record holds what was sent, and the server decides the rest', async () => {
  const sent = { note: 'Roya, ¿lote 2?', takenAt: '2027-03-09T08:00:00.000Z' };
  const forged = { uploaderId: adviser.user.id, remoteUrl: 'elsewhere', deletedAt: NOW };
  expect(await recordOf({ ...sent, ...forged, placeId: '' })).toMatchObject({
    ...sent,
    farmId,
    placeId: null,
    uploaderId: owner.user.id,
    remoteUrl: expect.stringMatching(/^\/photos\//),
    deletedAt: null,
  });
});

test('a photo is never from the future', async () => {
  expect((await recordOf({ takenAt: '2099-01-01T00:00:00Z' })).takenAt).toBe(NOW);
});

test.each([['["pest","soil"]'], ['pest, soil'], [['pest', 'soil', 'pest']]])(
  'tags can be sent as %j',
  async (tags) => expect((await recordOf({ tags })).tags).toEqual(['pest', 'soil']),
);

test('a portrait taken sideways comes out upright, at 1600 px, with no metadata', async () => {
  const sideways = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '4/1 36/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { remoteUrl } = (await upload({}, sideways)).body;

  const full = await (await download(remoteUrl)).metadata();
  expect(full).toMatchObject({ width: 1200, height: 1600 });
  expect([full.exif, full.orientation, full.xmp]).toEqual([undefined, undefined, undefined]);
  const thumbnail = await (await download(`${remoteUrl}/thumbnail`)).metadata();
  expect(thumbnail).toMatchObject({ width: 360, height: 480 });
});

test.each(['png', 'webp'] as const)('a %s is kept as JPEG', async (format) => {
  const { body } = await upload({}, await picture().toFormat(format).toBuffer());
  expect((await (await download(body.remoteUrl)).metadata()).format).toBe('jpeg');
});

test('sending an id again, even at the same moment, changes nothing', async () => {
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => upload({ id, note: 'first' })));
  answers.push(await upload({ id, note: 'second' }, await picture(10, 10).jpeg().toBuffer()));

  for (const { body } of answers) expect(body).toEqual({ remoteUrl: `/photos/${id}` });
  expect((await load(server.db, 'photo', id)).record.note).toBe('first');
  expect((await (await download(`/photos/${id}`)).metadata()).width).toBe(64);
});

test('what is not a whole photo is refused', async () => {
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const file of [
    Buffer.from('notes'),
    Buffer.alloc(0),
    Buffer.from(svg),
    jpeg.subarray(0, 900),
  ]) {
    expect(await upload({}, file)).toMatchObject({ status: 400, body: { code: 'notImage' } });
  }
});

test.each([
  [{ tags: 'pest,weather' }, 'tags', 400],
  [{ note: 'x'.repeat(LIMITS.note + 1) }, 'note', 400],
  [{ id: '../../etc' }, 'id', 400],
  [{ farmId: randomUUID() }, 'farmId', 404],
  [{ placeId: randomUUID() }, 'placeId', 404],
])('bad field %#: the answer names it', async (fields, field, status) => {
  expect(await upload(fields)).toMatchObject({ status, body: { field } });
});

test.each([1, 2 ** 21])('a file %d bytes over the limit is refused', async (excess) => {
  expect(await upload({}, Buffer.alloc(LIMITS.photoBytes + excess))).toMatchObject({
    status: 413,
    body: { message: 'file is too big: 20 MB at most' },
  });
});

test('too many pixels are refused from the header alone', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(30_000, frame + 5);
  jpeg.writeUInt16BE(30_000, frame + 7);
  expect(await upload({}, jpeg)).toMatchObject({ status: 413, body: { code: 'tooManyPixels' } });
});

test('deleting a photo removes its files', async () => {
  const photo = await recordOf({});
  const stored = () =>
    Promise.all(PHOTO_SIZES.map((size) => server.services.files.get(fileName(photo, size))));
  expect(await stored()).not.toContain(undefined);
  await server.save(owner, 'photo', { id: photo.id, deletedAt: NOW });
  expect(await stored()).toEqual(PHOTO_SIZES.map(() => undefined));
});
