import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';

export function createJpeg(width = 1000, height = 1500) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** Serves `listener` on loopback until the end of the test. `url` is unique, so nothing is cached. */
export async function startImageHost(listener: RequestListener) {
  const handleRequest = vi.fn(listener);
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/${crypto.randomUUID()}.jpg`, handleRequest };
}
