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
 * Multiplies the size of text, as the phone's font scale setting does, and returns the function
 * that restores it. The tab bar is left alone, because it adapts to `fontScale`, which is always 1
 * in a browser.
 */
async function scaleText(
  page: Page,
  scale: number,
): Promise<() => Promise<void>> {
  const originalStyles = await page.evaluateHandle(textScale => {
    // Nested text is a span with its own font size.
    const selector = '[dir="auto"], [dir="auto"] span, input, textarea, select';
    // Every size is read before any is written, since a span can inherit its parent's.
    const entries = [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(element => !element.closest('[role="tab"]'))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    return entries.map(({ element: { style }, fontSize, lineHeight }) => {
      const original = {
        fontSize: style.fontSize,
        lineHeight: style.lineHeight,
      };
      style.fontSize = `calc(${fontSize} * ${textScale})`;
      if (lineHeight !== 'normal') {
        style.lineHeight = `calc(${lineHeight} * ${textScale})`;
      }
      return { style, original };
    });
  }, scale);
  await waitForLayout(page);
  return () =>
    originalStyles.evaluate(entries =>
      entries.forEach(({ style, original }) => Object.assign(style, original)),
    );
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
    const restoreText = variant.textScale
      ? await scaleText(page, variant.textScale)
      : undefined;
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`,
    });
    await restoreText?.();
    if (variantName === variant.colorScheme) {
      await expectNoAxeViolations(page, `${variantName}/${name}`);
    }
  }
  await applyVariant(page, VARIANTS.light!);
}
