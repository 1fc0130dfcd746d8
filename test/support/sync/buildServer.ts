import { assertServerInstalled, buildServerIfOutdated } from '../../../dev/stack/server';

/** Jest's global setup, so that parallel test files do not each build into the same directory. */
export default async function buildServer() {
  assertServerInstalled();
  await buildServerIfOutdated();
}
