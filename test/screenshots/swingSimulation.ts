import type { Page } from '@playwright/test';
import { generateFrames } from '../../dev/golf/generateFrames';
import type { SimulatedSwing } from '../../dev/golf/swingModel';
import { encodeFrameUri } from '../../domain/golf/video/encodeFrameUri';

/** Adds `window.isTimePaused`, which defers the long timers of the capture, and a camera that shows a canvas. */
export function installSwingSimulation(page: Page) {
  return page.addInitScript(() => {
    const scheduleTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) => {
      const runCallback = () =>
        window.isTimePaused
          ? scheduleTimeout(runCallback, 50)
          : callback(...args);
      return scheduleTimeout(
        delayMs >= 250 ? runCallback : callback,
        delayMs,
        ...args,
      );
    };

    const canvas = Object.assign(document.createElement('canvas'), {
      width: 256,
      height: 256,
    });
    const context = canvas.getContext('2d');
    let currentFrame = { timeS: 0, onPresented() {} };
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    // The frames carry their generated times, so the load of the machine causes no gap.
    const { requestVideoFrameCallback } = HTMLVideoElement.prototype;
    HTMLVideoElement.prototype.requestVideoFrameCallback = function (callback) {
      return requestVideoFrameCallback.call(this, nowMs => {
        callback(nowMs, { mediaTime: currentFrame.timeS });
        currentFrame.onPresented();
      });
    };
    window.presentFrame = async (timeS, uri) => {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode();
      await new Promise(onPresented => {
        currentFrame = { timeS, onPresented };
        context.drawImage(image, 0, 0);
      });
    };
  });
}

export function setTimePaused(page: Page, isTimePaused: boolean) {
  return page.evaluate(value => {
    window.isTimePaused = value;
  }, isTimePaused);
}

export function presentFrames(
  page: Page,
  swings: SimulatedSwing[],
  endTimeS: number,
) {
  return page.evaluate(
    async frames => {
      for (const { timeS, uri } of frames) {
        await window.presentFrame(timeS, uri);
      }
    },
    generateFrames({ swings, endTimeS, fps: 30, size: 256 }).map(frame => ({
      timeS: frame.timeS,
      uri: encodeFrameUri(frame),
    })),
  );
}
