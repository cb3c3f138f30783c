import { parseApiUrl } from '../../src/platform/apiUrl';

test('accepts plain HTTP in a debug build', () => {
  expect(parseApiUrl('http://localhost:3000', { isDebugBuild: true })).toBe('http://localhost:3000');
});

test.each(['http://localhost:3000', 'api.example.com', undefined])(
  'refuses %s in a release build',
  (apiUrl) => {
    expect(() => parseApiUrl(apiUrl, { isDebugBuild: false })).toThrow(
      'API_URL must start with https://, received',
    );
  },
);

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/', { isDebugBuild: false })).toBe('https://api.example.com');
});
