import { expect, test } from 'vitest';
import { downloadImage, MAX_SOURCE_BYTES } from '../../src/images/download-image.js';
import { startImageHost } from '../support/image-host.js';

test('follows a redirect on the same host', async () => {
  const host = await startImageHost((request, response) => {
    if (request.url === '/moved') response.end('image');
    else response.writeHead(302, { Location: '/moved' }).end();
  });

  expect(String(await downloadImage(host.url))).toBe('image');
});

test('does not follow a redirect to another host', async () => {
  const otherHost = await startImageHost((_request, response) => response.end('image'));
  const host = await startImageHost((_request, response) =>
    response.writeHead(302, { Location: otherHost.url }).end(),
  );

  await expect(downloadImage(host.url)).rejects.toThrow('refused a redirect');
  expect(otherHost.handleRequest).not.toHaveBeenCalled();
});

test('stops in a redirect loop', async () => {
  const host = await startImageHost((_request, response) =>
    response.writeHead(302, { Location: '/loop' }).end(),
  );

  await expect(downloadImage(host.url)).rejects.toThrow('more than 3 redirects');
});

test('stops past the size limit, before the body ends', async () => {
  const host = await startImageHost((_request, response) =>
    response.write(Buffer.alloc(MAX_SOURCE_BYTES + 1)),
  );

  await expect(downloadImage(host.url)).rejects.toThrow('body exceeds');
});

test('times out on a body that stalls', async () => {
  const host = await startImageHost((_request, response) => response.write('partial'));

  await expect(downloadImage(host.url, 100)).rejects.toThrow('timeout');
});
