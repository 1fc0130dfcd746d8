import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev/', 'test/', 'benchmarks/', 'server/'];
const SHARED_DOMAIN_DIRECTORY = 'server/src/domain/';

/** Returns the entries of a source map's `sources` that a release bundle must not contain. */
export function findForbiddenSources(sources: string[], projectRoot: string): string[] {
  return sources
    .map((source) => path.relative(projectRoot, source).replaceAll(path.sep, '/'))
    .filter((source) => FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(directory)))
    .filter((source) => !source.startsWith(SHARED_DOMAIN_DIRECTORY));
}
