import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { listScenes, runScene } from './support/scenes';
import { browserLaunch, previewUrl } from './support/testBrowser';

const DISABLED_RULE_IDS = [
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  'scrollable-region-focusable',
  // It wants a card's texts in drawing order, while a name starts with the title for voice control.
  // listControlFaults checks instead that the name contains every visible word.
  'label-content-name-mismatch',
];
const MIN_TARGET_SIZE = 44;

async function listViolations(page: Page): Promise<string[]> {
  const rules = Object.fromEntries(DISABLED_RULE_IDS.map((ruleId) => [ruleId, { enabled: false }]));
  const { violations } = await page.evaluate(
    (options) => (globalThis as unknown as { axe: typeof axe }).axe.run(options),
    { rules, resultTypes: ['violations' as const] },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}

/** Lists controls that are too small to tap, or that voice control cannot address by their text. */
function listControlFaults(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const selector =
      'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';
    const listWords = (text: string) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const name = control.ariaLabel ?? '';
        const { width, height } = control.getBoundingClientRect();
        const missingWords = listWords(control.innerText).filter(
          (word) => !name.toLowerCase().includes(word),
        );
        return [
          ...(Math.round(Math.min(width, height)) < minSize
            ? [`${name}: ${width} × ${height}`]
            : []),
          ...(missingWords.length > 0 ? [`${name}: lacks ${missingWords.join(', ')}`] : []),
        ];
      });
  }, MIN_TARGET_SIZE);
}

describe('accessibility audit', { concurrency: 2 }, () => {
  for (const [name, scene] of listScenes(process.env.SCENES?.split(','))) {
    test(name, async () => {
      await runScene(
        await browserLaunch,
        { url: previewUrl },
        scene,
        async ({ page, pageErrors, waitUntilSettled }) => {
          await waitUntilSettled();
          await page.evaluate(axe.source);
          const faults = [...pageErrors.map(String), ...(await listControlFaults(page))];
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await waitUntilSettled();
            faults.push(...(await listViolations(page)));
          }
          assert.deepEqual([...new Set(faults)], []);
        },
      );
    });
  }
});
