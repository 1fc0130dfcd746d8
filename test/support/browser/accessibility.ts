import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { waitUntilSettled } from './waitUntilSettled';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const DISABLED_RULES = [
  // About scrolling a browser's overflow box with a keyboard, which a phone lacks.
  'scrollable-region-focusable',
  // Experimental, and off in axe's defaults: it takes every badge and caption of a tile for its label.
  'label-content-name-mismatch',
];

/** Returns one line for each element that breaks a WCAG 2.2 AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Text that is still fading in has too little contrast.
  await waitUntilSettled(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_AA_TAGS)
    .disableRules(DISABLED_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}
