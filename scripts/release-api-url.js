/** The app appends paths to the address, so it has no query, fragment or trailing slash. */
const RELEASE_URL_PATTERN = /^https:\/\/[^\s?#]*[^\s?#/]$/;

function assertReleaseApiUrl(apiUrl) {
  if (RELEASE_URL_PATTERN.test(apiUrl) && URL.canParse(apiUrl)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${JSON.stringify(apiUrl)}. A release build needs an HTTPS URL ` +
      'without a query or a trailing slash, such as https://api.example.com',
  );
}

module.exports = { assertReleaseApiUrl };
