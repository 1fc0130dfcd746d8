export const MAX_SOURCE_BYTES = 10 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 10_000;
const MAX_REDIRECT_COUNT = 3;

/** Downloads `sourceUrl` within the size and time limits, or throws. */
export async function downloadImage(
  sourceUrl: string,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<Buffer> {
  const response = await fetchFromSameHost(new URL(sourceUrl), AbortSignal.timeout(timeoutMs));
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`expected status 200, received ${response.status}`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_SOURCE_BYTES) throw new Error(`body exceeds ${MAX_SOURCE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Staff chose the host, so a redirect may not send the server to another one. */
async function fetchFromSameHost(sourceUrl: URL, signal: AbortSignal): Promise<Response> {
  let url = sourceUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    if (url.host !== sourceUrl.host) throw new Error(`refused a redirect to host ${url.host}`);
    const response = await fetch(url, { signal, redirect: 'manual' });
    const location = response.headers.get('location');
    if (response.ok || location === null) return response;
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new Error(`more than ${MAX_REDIRECT_COUNT} redirects`);
}
