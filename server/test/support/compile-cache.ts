import path from 'node:path';

/** For a child process's environment: the processes of a test run share their compiled modules. */
export const COMPILE_CACHE_VARIABLES = {
  NODE_COMPILE_CACHE: path.join(import.meta.dirname, '../../../.data/compile-cache'),
};
