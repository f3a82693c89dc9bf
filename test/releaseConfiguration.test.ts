import configureBabel from '../babel.config';

function configureRelease(apiBaseUrl: string) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    API_BASE_URL: apiBaseUrl,
  });
  return configureBabel({ env: (name: string) => name === 'production' });
}

test('a release bundle refuses an http: API address', () => {
  expect(() => configureRelease('http://api.example.com')).toThrow(
    'needs an https:// API_BASE_URL',
  );
});

test('a release bundle accepts an https: API address', () => {
  expect(configureRelease('https://api.example.com').presets).toContain(
    'nativewind/babel',
  );
});
