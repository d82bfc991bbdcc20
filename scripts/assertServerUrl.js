// Xcode and Gradle run this file with plain Node before they bundle a release build.
const serverUrl = process.argv[2];

// Verified links need a domain name on the default port, and the app compares URLs with this one by prefix.
const HTTPS_ORIGIN = /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+$/;

if (!HTTPS_ORIGIN.test(serverUrl)) {
  // Xcode lists a line that starts with "error:" as a build error.
  console.error(
    `error: INSTEP_SERVER_URL must be a lower-case https origin without a port or a trailing slash, such as https://instep.example.com, received "${serverUrl}"`,
  );
  process.exit(1);
}
