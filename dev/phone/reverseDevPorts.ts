/** Makes the ports of `npm run dev` available on the loopback address of each Android device. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import {
  DEV_PORT,
  IDENTITY_PORT,
  METRO_PORT,
  STREAMING_PORT,
} from '../devSettings';

const adbPath = process.env.ANDROID_HOME
  ? path.join(process.env.ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';

function listDeviceSerials(): string[] {
  const output = execFileSync(adbPath, ['devices'], { encoding: 'utf8' });
  return Array.from(output.matchAll(/^(.+)\tdevice$/gm), match => match[1]);
}

for (const serial of listDeviceSerials()) {
  for (const port of [DEV_PORT, IDENTITY_PORT, METRO_PORT, STREAMING_PORT]) {
    const socket = `tcp:${port}`;
    execFileSync(adbPath, ['-s', serial, 'reverse', socket, socket]);
  }
}
