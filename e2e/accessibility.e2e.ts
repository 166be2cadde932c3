import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import axe from 'axe-core';
import type { Page } from 'playwright-core';

import type { PreviewApp } from './support/previewApp';
import { createSceneRunner, listScenes } from './support/scenes';
import { browserLaunch, previewUrl } from './support/testBrowser';

const DISABLED_RULE_IDS = [
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  'scrollable-region-focusable',
  // It wants a card's texts in drawing order, while a name starts with the title for voice control.
  // listControlFaults checks instead that the name contains every visible word.
  'label-content-name-mismatch',
];
const ALL_RULES: axe.RunOptions = {
  rules: Object.fromEntries(DISABLED_RULE_IDS.map((ruleId) => [ruleId, { enabled: false }])),
};
/** The schemes share their markup, so only these rules can give another result in the second. */
const COLOR_RULES: axe.RunOptions = { runOnly: ['color-contrast', 'link-in-text-block'] };
const MIN_TARGET_SIZE = 44;
/** Keeps two cores busy while one scene waits. */
const CONCURRENT_SCENE_COUNT = 3;

function listViolations(page: Page, ruleOptions: axe.RunOptions): Promise<string[]> {
  return page.evaluate(async (options) => {
    const pageAxe = (globalThis as unknown as { axe: typeof axe }).axe;
    const { violations } = await pageAxe.run({ ...options, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
  }, ruleOptions);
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

async function auditScene({ page, pageErrors, setColorScheme }: PreviewApp): Promise<void> {
  await page.evaluate(axe.source);
  const faults = [...(await listControlFaults(page)), ...(await listViolations(page, ALL_RULES))];
  await setColorScheme('dark');
  faults.push(...(await listViolations(page, COLOR_RULES)), ...pageErrors.map(String));
  assert.deepEqual([...new Set(faults)], []);
}

const sceneRunner = browserLaunch.then((browser) =>
  createSceneRunner(browser, { url: previewUrl }),
);

describe('accessibility audit', { concurrency: CONCURRENT_SCENE_COUNT }, () => {
  for (const [name, scene] of listScenes(process.env.SCENES?.split(','))) {
    test(name, async () => {
      const runScene = await sceneRunner;
      await runScene(scene, auditScene);
    });
  }
});
