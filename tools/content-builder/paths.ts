import path from 'node:path';

/** npm and Vitest both run with the project root as the working directory. */
export const PROJECT_ROOT = process.cwd();
export const CONTENT_DIRECTORY = path.join(PROJECT_ROOT, 'content');
export const CACHE_DIRECTORY = path.join(PROJECT_ROOT, '.cache');
