import { test as base, expect } from '@playwright/test';

import { serveExport } from '../../scripts/serveExport';

const EXPORT_DIRECTORIES = { production: 'dist', dev: 'dev/dist' };

/** Chromium logs this for any WebGL canvas on a machine without a GPU. */
const SOFTWARE_RENDERER_WARNING = 'GL Driver Message';

interface Fixtures {
  /** Set with `test.use({ entry: 'dev' })` to run against the fakes. */
  entry: keyof typeof EXPORT_DIRECTORIES;
  /** Console errors and warnings, uncaught errors and requests to other origins. Must end empty. */
  pageProblems: string[];
}

export const test = base.extend<Fixtures>({
  entry: ['production', { option: true }],

  baseURL: async ({ entry }, runTest) => {
    const server = await serveExport(EXPORT_DIRECTORIES[entry]);
    await runTest(server.origin);
    server.close();
  },

  pageProblems: [
    async ({ context, baseURL }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error())));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !message.text().includes(SOFTWARE_RENDERER_WARNING)) {
          problems.push(message.text());
        }
      });
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`Request to ${url}`);
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
