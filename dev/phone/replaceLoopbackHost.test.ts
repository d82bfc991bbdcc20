import { replaceLoopbackHost } from './replaceLoopbackHost';

const { authBrowser } = replaceLoopbackHost(
  { authBrowser: { runFlow: startFlow => startFlow('app') } },
  'laptop.test',
);

it.each([
  ['http://127.0.0.1:5174/authorize', 'http://laptop.test:5174/authorize'],
  ['https://provider.test/authorize', 'https://provider.test/authorize'],
])('opens %s at %s', async (authorizationUrl, expected) => {
  const flow = await authBrowser.runFlow(async () => ({ authorizationUrl }));

  expect(flow.authorizationUrl).toBe(expected);
});
