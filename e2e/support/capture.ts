import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LARGE_TEXT_SCALE = 1.3;

interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  textScale?: number;
}

const VARIANTS: Record<string, Variant> = {
  light: { colorScheme: 'light', width: 390, height: 844 },
  dark: { colorScheme: 'dark', width: 390, height: 844 },
  '320': { colorScheme: 'light', width: 320, height: 640 },
  '430': { colorScheme: 'dark', width: 430, height: 932 },
  'large-text': {
    colorScheme: 'light',
    width: 390,
    height: 844,
    textScale: LARGE_TEXT_SCALE,
  },
};

/** SCREENSHOT_VARIANTS, a comma-separated list of variant names, limits a run. */
const variantNames =
  process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/**
 * Multiplies the size of text, as the phone's font scale setting does. The tab bar is left alone,
 * because it adapts to `fontScale`, which is always 1 in a browser.
 */
async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate(textScale => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"], input, textarea, select',
      ),
    ].filter(element => !element.closest('[role="tab"]'));
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [parseFloat(fontSize), parseFloat(lineHeight)] as const;
    });
    elements.forEach((element, index) => {
      const [fontSize, lineHeight] = sizes[index]!;
      if (textScale === 1) {
        Object.assign(
          element.style,
          JSON.parse(element.dataset.originalStyle ?? '{}'),
        );
        return;
      }
      element.dataset.originalStyle = JSON.stringify({
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      });
      element.style.fontSize = `${fontSize * textScale}px`;
      element.style.lineHeight = Number.isNaN(lineHeight)
        ? ''
        : `${lineHeight * textScale}px`;
    });
  }, scale);
}

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A resize is measured in one frame, rendered in the next, and lists then measure again.
    for (let frame = 0; frame < 6; frame += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function applyVariant(
  page: Page,
  { colorScheme, width, height }: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
}

async function expectNoAxeViolations(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // react-native-web removes the role of a modal that another modal covers.
    .exclude('[aria-modal]:not([role])')
    .withTags(WCAG_TAGS)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
  expect.soft(descriptions, `axe violations in ${label}`).toEqual([]);
}

/** Saves the current screen as build/screenshots/<variant>/<name>.png, and checks both themes with axe. */
export async function capture(page: Page, name: string): Promise<void> {
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName]!;
    await applyVariant(page, variant);
    if (variant.textScale) {
      await scaleText(page, variant.textScale);
      await waitForLayout(page);
    }
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`,
    });
    if (variant.textScale) {
      await scaleText(page, 1);
    }
    if (variantName === variant.colorScheme) {
      await expectNoAxeViolations(page, `${variantName}/${name}`);
    }
  }
  await applyVariant(page, VARIANTS.light!);
}
