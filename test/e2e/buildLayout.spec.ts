import { expect, test } from './fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('a fresh install shows Tempo, Run and Golf without scrolling', async ({
  page,
}) => {
  for (const name of ['Tempo', 'Run', 'Golf']) {
    await page.getByRole('radio', { name }).click();

    await expect(page.getByText('Make it sound like you'), name).toBeInViewport(
      { ratio: 1 },
    );
  }
});

test('the mode switch keeps a label on one line at twice the font size', async ({
  page,
}) => {
  const label = page.getByText('Tempo', { exact: true });

  const lineCount = await label.evaluate(element => {
    element.style.fontSize = '30px';
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });

  expect(lineCount).toBe(1);
});
