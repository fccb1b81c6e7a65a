import { expect } from '../support/fixtures.js';

/** Scrolls the list on screen until `row` is mounted: a recycled list renders only the rows near the viewport. */
export async function scrollToRow(app, row) {
  const { width, height } = app.page.viewportSize();
  await app.page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await app.page.mouse.wheel(0, height);
    expect(await row.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
}
