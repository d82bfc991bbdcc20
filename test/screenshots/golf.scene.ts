import { clickButton } from '../e2e/fixtures';
import {
  createFullSwing,
  dispatchMotion,
  enterTimes,
  openGolfMode,
  suppressBrowserMotion,
} from '../e2e/swingSteps';
import { test } from './fixtures';
import {
  installSwingSimulation,
  presentFrames,
  setTimePaused,
} from './swingSimulation';

const SWINGS = [
  createFullSwing(0.84),
  createFullSwing(0.8, 0.26),
  createFullSwing(0.85, 0.28),
];

test('golf mode, manual entry and history', async ({ page, captureScreen }) => {
  await page.goto('/swing/history');
  await captureScreen('swing-history-empty');

  await openGolfMode(page);
  await captureScreen('build-golf');

  await enterTimes(page, '0.80', '2.7');
  await captureScreen('swing-enter-times');
  await page.getByRole('textbox', { name: 'Downswing' }).fill('0.27');
  await clickButton(page, 'See result');
  await captureScreen('swing-result-manual');

  for (const backswing of ['0.98', '0.91', '0.94', '0.84', '0.81']) {
    await clickButton(page, 'Back');
    await enterTimes(page, backswing, '0.28');
  }
  await clickButton(page, 'Back');
  await page.getByRole('radio', { name: /Smooth/ }).click();
  await captureScreen('build-golf-smooth');

  await page.goto('/swing/history');
  await captureScreen('swing-history');

  await page.getByRole('radio', { name: 'Putt' }).click();
  await clickButton(page, 'Measure a putt');
  await captureScreen('swing-methods-putt');
});

test('golf capture with the phone', async ({ page, captureScreen }) => {
  async function capturePhase(label: string, name: string) {
    await page.waitForFunction(selector => {
      window.isTimePaused = document.querySelector(selector) !== null;
      return window.isTimePaused;
    }, `[role=timer][aria-label="${label}"]`);
    await captureScreen(name);
    await setTimePaused(page, false);
  }

  async function performSwing(swingIndex: number) {
    await page.getByRole('timer', { name: 'Swing now' }).waitFor();
    await dispatchMotion(page, [SWINGS[swingIndex]]);
    await page
      .getByRole('group', { name: `Swing ${swingIndex + 1}` })
      .waitFor();
  }

  await suppressBrowserMotion(page);
  await installSwingSimulation(page);
  await page.goto('/swing/measure/phone/full');
  await captureScreen('swing-capture-ready');

  await clickButton(page, 'Start');
  await dispatchMotion(page, []);
  await performSwing(0);
  await capturePhase('2', 'swing-capture-countdown');
  await capturePhase('Swing now', 'swing-capture-recording');
  await page.getByText('Missed').waitFor();
  await captureScreen('swing-capture-missed');

  await clickButton(page, 'Try again');
  await dispatchMotion(page, []);
  await performSwing(1);
  await performSwing(2);
  await captureScreen('swing-capture-review');

  await page.getByRole('button', { name: /^Redo/ }).nth(1).click();
  await clickButton(page, 'Pause');
  await captureScreen('swing-capture-redo');
  await clickButton(page, 'Cancel redo');

  await clickButton(page, 'See result');
  await captureScreen('swing-result');
});

test('golf capture with the camera', async ({ page, captureScreen }) => {
  await installSwingSimulation(page);
  await page.goto('/swing/measure/camera/full');
  await page.waitForFunction(() => document.querySelector('video')?.srcObject);
  await presentFrames(page, [], 0.1);
  await captureScreen('swing-camera-ready');

  await clickButton(page, 'Start');
  await presentFrames(page, [], 0.1);
  for (const [swingIndex, swing] of SWINGS.entries()) {
    await page.getByRole('timer', { name: 'Swing now' }).waitFor();
    await setTimePaused(page, true);
    if (swingIndex === 1) {
      await captureScreen('swing-camera-recording');
    }
    await presentFrames(page, [swing], 3);
    await setTimePaused(page, false);
    await page
      .getByRole('group', { name: `Swing ${swingIndex + 1}` })
      .waitFor();
  }
  await captureScreen('swing-camera-review');
});

test('golf capture problems', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await page.goto('/swing/measure/camera/full');
  await page.getByText('Camera access is off').waitFor();
  await captureScreen('swing-camera-denied');

  await clickButton(page, 'Use the phone instead');
  await clickButton(page, 'Start');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('swing-no-sensor');

  await page.goto('/swing/measure/camera/putt');
  await captureScreen('swing-camera-putt');

  await page.goto('/swing/measure/watch/full');
  await captureScreen('swing-watch-unavailable');
});
