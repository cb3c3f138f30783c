import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/testLogins';
import { getBundlePaths, PLATFORMS } from '../scripts/bundlePaths';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PRODUCTION_SOURCE = /^(apps\/mobile\/(index\.js|app\.json|src\/)|packages\/core\/src\/)|node_modules\//;
const TRACKING_PACKAGE =
  /firebase|analytics|admob|mobile-ads|fbsdk|appsflyer|adjust|amplitude|mixpanel|@segment|posthog|sentry|bugsnag|onesignal|appcenter|appmetrica/;

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const { script, sourceMap, bytecode } = getBundlePaths(platform);
  const sources: string[] = JSON.parse(readFileSync(sourceMap, 'utf8')).sources;
  const modulePaths = sources
    .filter(path.isAbsolute)
    .map((source) => path.relative(REPOSITORY_DIRECTORY, source));
  const packageNames = modulePaths.flatMap(
    (modulePath) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? [],
  );

  test('is Hermes bytecode', () => {
    expect(readFileSync(bytecode).toString('hex', 0, 8)).toBe('c61fbc03c103191f');
  });

  test('is at most 6.5 MB', () => {
    expect(statSync(bytecode).size).toBeLessThanOrEqual(6_500_000);
  });

  test('holds the libraries behind the native adapters', () => {
    expect(packageNames).toEqual(expect.arrayContaining(['react-native-keychain', '@notifee/react-native']));
  });

  test('holds no module from dev/ or the tests', () => {
    expect(modulePaths.filter((modulePath) => !PRODUCTION_SOURCE.test(modulePath))).toEqual([]);
  });

  test('holds no test login', () => {
    const code = readFileSync(script, 'utf8');
    const credentials = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).map(({ email }) => email)];
    expect(credentials.filter((credential) => code.includes(credential))).toEqual([]);
  });

  test('holds no react-native-web', () => {
    expect(packageNames).not.toContain('react-native-web');
  });

  test('holds no advertising or analytics SDK', () => {
    expect(packageNames.filter((packageName) => TRACKING_PACKAGE.test(packageName))).toEqual([]);
  });
});
