import which from 'which';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : COMMANDS;
  const executablePath = commands
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found as ${commands.join(', ')}. Install it, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
