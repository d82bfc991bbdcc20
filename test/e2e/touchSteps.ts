const TOUCH_STEP_COUNT = 8;
const TOUCH_STEP_MS = 80;

/** Moves a finger from the centre of `locator` by `offset`. Returns a function that lifts it. */
export async function startTouchDrag(page, locator, offset) {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendStep = step =>
    session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + (offset.x * step) / TOUCH_STEP_COUNT,
          y: y + height / 2 + (offset.y * step) / TOUCH_STEP_COUNT,
        },
      ],
    });
  // A quick finger moves within the frame in which it lands.
  await Promise.all([sendStep(0), sendStep(1)]);
  for (let step = 2; step <= TOUCH_STEP_COUNT; step += 1) {
    await sendStep(step);
    await page.waitForTimeout(TOUCH_STEP_MS);
  }
  return () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}

export async function dragWithTouch(page, locator, offset) {
  const liftFinger = await startTouchDrag(page, locator, offset);
  await liftFinger();
}
