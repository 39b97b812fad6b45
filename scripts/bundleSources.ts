const ENTRY_SOURCE = '/index.tsx';
const DEV_ONLY_SOURCE_PATTERN = /^\/(dev|test)\//;

/** `sources` are a bundle's source map paths, which Metro writes relative to the repository. */
export function listBundleProblems(sources: string[]): string[] {
  // Without this, a missing export or a new path format would pass unchecked.
  if (!sources.includes(ENTRY_SOURCE)) return [`lacks the entry point ${ENTRY_SOURCE}`];
  return sources
    .filter((source) => DEV_ONLY_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
}
