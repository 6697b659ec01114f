import { assertReleaseApiUrl } from '../../scripts/release-api-url';

test.each(['https://api.example.com', 'https://example.com:8443/api'])('accepts %s', (apiUrl) => {
  expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
});

test.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'https://',
  'https://api.example.com/',
  'https://api.example.com?key=1',
])('refuses %p', (apiUrl) => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
