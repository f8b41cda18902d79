import { describe, expect, test } from '@jest/globals';
import { releaseBundle } from '../support/releaseBundle';

describe.each(['android', 'ios'])('the %s release', (platform) => {
  const own = releaseBundle(platform).sources.filter((source) => !source.includes('node_modules'));

  test('holds nothing from dev/ or test/, and no browser adapter', () => {
    expect(own.filter((source) => /^\/?(dev|test)\/|\.web\./.test(source))).toEqual([]);
  });

  test('holds the real services', () => {
    expect(own).toEqual(
      expect.arrayContaining(
        ['billing', 'notifier', 'files', `widgetHost.${platform}`].map(
          (name) => `/src/services/device/${name}.ts`,
        ),
      ),
    );
  });
});

test('the React Compiler ran on the screens, and left the Android widget alone', () => {
  const modules = releaseBundle('android').code.split('__d(');
  const isCompiled = (words) =>
    modules
      .find((module) => words.every((word) => module.includes(word)))
      .includes('react.memo_cache_sentinel');
  expect([
    isCompiled(['Ask for payment', 'Rename client']),
    isCompiled(['OPEN_URI', 'MuseoModerno_700Bold']),
  ]).toEqual([true, false]);
});
