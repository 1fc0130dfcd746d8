import { type ApiClient, callApi } from './client';
import { ApiError } from './errors';
import type { Edition } from './types';

/** Returns the catalog editions that have the barcode, and none when the catalog lacks it. */
export async function fetchBarcodeEditions(
  api: ApiClient,
  code: string,
  options: { signal: AbortSignal; timeoutMs?: number },
): Promise<Edition[]> {
  try {
    const { editions } = await callApi(
      (signal) => api.GET('/catalog/ean/{code}', { params: { path: { code } }, signal }),
      options,
    );
    return editions;
  } catch (error) {
    // A 404 with no error code comes from a proxy or a Wi-Fi portal, not from the catalog.
    if (error instanceof ApiError && error.status === 404 && error.code !== 'unknown') return [];
    throw error;
  }
}
