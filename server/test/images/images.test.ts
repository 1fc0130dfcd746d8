import { utimes, glob } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { getImagePath } from '../../src/images/image-path.js';
import { insertEdition, insertTitle } from '../support/catalog-factories.js';
import { createJpeg, startImageHost } from '../support/image-host.js';
import { createTestApp, useTestApp } from '../support/test-app.js';

const api = useTestApp();

async function insertPoster(source?: Buffer | string, status = 200) {
  const body = source ?? (await createJpeg());
  const host = await startImageHost((_request, response) => response.writeHead(status).end(body));
  const { id } = await insertTitle(api.database, { posterUrl: host.url });
  return { id, path: getImagePath('titles', id, host.url)!, ...host };
}

async function fetchMetadata(path: string) {
  const response = await api.request.get(path).expect(200).expect('Content-Type', 'image/webp');
  return sharp(response.body).metadata();
}

test.each([160, 360, 720])('resizes a poster to width %i', async (width) => {
  const { path } = await insertPoster();

  expect(await fetchMetadata(`${path}&width=${width}`)).toMatchObject({
    width,
    height: width * 1.5,
  });
});

test('does not enlarge a small photo', async () => {
  const { path } = await insertPoster(await createJpeg(200, 300));

  expect((await fetchMetadata(`${path}&width=720`)).width).toBe(200);
});

test("serves an edition's cover", async () => {
  const { url } = await insertPoster();
  const { id } = await insertEdition(api.database, { coverUrl: url });

  expect((await fetchMetadata(`/images/editions/${id}`)).width).toBe(360);
});

test('lets clients cache the current version', async () => {
  const { path } = await insertPoster();

  await api.request.get(path).expect('Cache-Control', /immutable/);
});

test('serves an outdated path without caching', async () => {
  const { id } = await insertPoster();

  await api.request
    .get(`/images/titles/${id}?v=old`)
    .expect(200)
    .expect('Cache-Control', 'no-cache');
});

test('concurrent requests share one download', async () => {
  const { path, handleRequest } = await insertPoster();

  await Promise.all([160, 160, 360, 720].map((width) => fetchMetadata(`${path}&width=${width}`)));

  expect(handleRequest).toHaveBeenCalledOnce();
});

test('a later request is served from disk', async () => {
  const { path, handleRequest } = await insertPoster();
  await fetchMetadata(`${path}&width=160`);

  await fetchMetadata(`${path}&width=720`);

  expect(handleRequest).toHaveBeenCalledOnce();
});

test('an expired file is downloaded again', async () => {
  const { path, handleRequest } = await insertPoster();
  await fetchMetadata(path);
  for await (const file of glob(`${api.config.IMAGE_CACHE_DIRECTORY}/*/*`))
    await utimes(file, 0, 0);

  await fetchMetadata(path);

  expect(handleRequest).toHaveBeenCalledTimes(2);
});

test('serves the image when the cache cannot be written', async () => {
  const { path } = await insertPoster();
  const notADirectory = fileURLToPath(import.meta.url);
  const otherApi = await createTestApp({
    DATABASE_URL: api.config.DATABASE_URL,
    IMAGE_CACHE_DIRECTORY: notADirectory,
  });
  onTestFinished(otherApi.close);

  await otherApi.request.get(path).expect(200);
});

test.each([
  ['is missing', 'Not found', 404],
  ['is not an image', '<html></html>', 200],
])('answers 502 when the source %s', async (_kind, source, status) => {
  const { path } = await insertPoster(source, status);

  const { body } = await api.request.get(path).expect(502);

  expect(body.code).toBe('image_unavailable');
});

test('does not retry a failed source at once', async () => {
  const { path, handleRequest } = await insertPoster('Not found', 404);
  await api.request.get(path).expect(502);

  await api.request.get(path).expect(502);

  expect(handleRequest).toHaveBeenCalledOnce();
});

test('answers 404 for a title with no poster', async () => {
  const { id } = await insertTitle(api.database);

  await api.request.get(`/images/titles/${id}`).expect(404);
});

test('refuses any other width', async () => {
  const { path } = await insertPoster();

  await api.request.get(`${path}&width=5000`).expect(400);
});
