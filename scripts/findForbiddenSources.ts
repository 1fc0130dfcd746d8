import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev/', 'test/', 'benchmarks/', 'server/'];
const SHARED_DOMAIN_DIRECTORY = 'server/src/domain/';

/** Metro writes an index map, with one section for each module. */
export interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the modules that a release bundle must not contain, relative to `projectRoot`. */
export function findForbiddenSources(sourceMap: IndexSourceMap, projectRoot: string): string[] {
  return sourceMap.sections
    .flatMap((section) => section.map.sources)
    .map((source) => path.relative(projectRoot, source).replaceAll(path.sep, '/'))
    .filter((source) => FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(directory)))
    .filter((source) => !source.startsWith(SHARED_DOMAIN_DIRECTORY));
}
