import { spawnSync } from 'node:child_process';

function runScript(serverUrl) {
  return spawnSync(
    process.execPath,
    ['scripts/assertServerUrl.js', serverUrl],
    { encoding: 'utf8' },
  );
}

it('accepts an https origin', () => {
  expect(runScript('https://instep.example.com').status).toBe(0);
});

it.each([
  '',
  'http://instep.example.com',
  'https://instep.example.com/',
  'https://instep.example.com:8443',
])('fails the release build for INSTEP_SERVER_URL "%s"', serverUrl => {
  const { status, stderr } = runScript(serverUrl);

  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: INSTEP_SERVER_URL must be/);
});
