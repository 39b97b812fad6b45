import { listBundleProblems } from './bundleSources';

describe('listBundleProblems', () => {
  it('accepts a dependency’s own dev directory', () => {
    expect(listBundleProblems(['/index.tsx', '/node_modules/library/dev/index.js'])).toEqual([]);
  });

  it.each(['/dev/panel/DevPanel.tsx', '/test/fakes/FakeClock.ts'])('reports %s', (source) => {
    expect(listBundleProblems(['/index.tsx', source])).toEqual([`contains ${source}`]);
  });

  it('reports a bundle without the production entry', () => {
    expect(listBundleProblems([])).toEqual(['lacks the entry point /index.tsx']);
  });
});
