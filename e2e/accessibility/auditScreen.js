import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../support/fixtures.js';

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

/** Runs in the page. Describes each element that overflows sideways and each control below 44 × 44. */
function listLayoutFaults() {
  const MIN_TOUCH_SIZE = 44;
  const CONTROL_SELECTOR =
    'a, button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch]';
  const EXCLUDED_SELECTOR = '[aria-hidden=true], [aria-hidden=true] *, svg *';
  const faults = [];
  for (const element of document.body.querySelectorAll(`:not(${EXCLUDED_SELECTOR})`)) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width === 0 || height === 0) continue;
    const name = `<${element.localName}> ${element.ariaLabel ?? element.textContent.slice(0, 40)}`;
    const isControl = element.matches(CONTROL_SELECTOR);
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    if ((isControl || hasText) && (Math.round(left) < 0 || Math.round(right) > window.innerWidth)) {
      faults.push(`${name} spans ${left} to ${right}`);
    }
    // The whole row of a switch is its touch target.
    const target = (element.role === 'switch' && element.parentElement.closest('[tabindex]')) || element;
    if (isControl && Math.min(target.offsetWidth, target.offsetHeight) < MIN_TOUCH_SIZE) {
      faults.push(`${name} is ${target.offsetWidth} × ${target.offsetHeight}`);
    }
  }
  return faults;
}

/** Waits for `expectedText`, then checks the layout and runs axe. A fault fails the test without ending it. */
export async function auditScreen(app, expectedText) {
  await expect(app.getText(expectedText).first()).toBeVisible();
  await expect.soft
    .poll(() => app.page.evaluate(listLayoutFaults), `layout faults at "${expectedText}"`)
    .toEqual([]);

  // Legacy mode saves opening a second page for each scan; it differs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page: app.page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
  expect.soft(seriousViolations, `axe violations at "${expectedText}"`).toEqual([]);
}

/** Opens a sheet with the button `buttonName`, audits it and closes it. */
export async function auditSheet(app, buttonName, expectedText) {
  await app.pressButton(buttonName);
  await expect(app.sheet).toBeVisible();
  await auditScreen(app, expectedText);
  await app.pressButton('Close');
}
