import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  ':is(input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch])' +
  ':not([aria-hidden="true"] *)';

/** Describes each serious or critical axe violation on the page. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // These two rules concern keyboard focus in a browser, which a phone's scroll views and hidden tabs do not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

/** Describes each visible control that is narrower or lower than `MIN_TARGET_SIZE` points. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map((control) => ({
        label: control.ariaLabel ?? control.textContent,
        // Offset sizes ignore the scale transform of a control that was just pressed.
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ label, width, height }) => `${label}: ${width} x ${height}`);
}
