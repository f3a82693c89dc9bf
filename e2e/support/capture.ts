import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LARGE_TEXT_SCALE = 1.3;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  textScale?: number;
}

const DEFAULT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  width: 390,
  height: 844,
};

/** The tallest viewport is last, because it clamps the scroll offset for every later variant. */
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'large-text', textScale: LARGE_TEXT_SCALE },
  { name: '320', colorScheme: 'light', width: 320, height: 640 },
  { name: '430', colorScheme: 'dark', width: 430, height: 932 },
];

/** SCREENSHOT_VARIANTS, a comma-separated list of variant names, limits a run. */
const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const selectedVariants = VARIANTS.filter(
  ({ name }) => selectedNames?.includes(name) ?? true,
);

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
  for (const variant of selectedVariants) {
    await applyVariant(page, variant);
    const restoreText = variant.textScale
      ? await scaleText(page, variant.textScale)
      : undefined;
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png`,
    });
    await restoreText?.();
    if (variant.name === variant.colorScheme) {
      await expectNoAxeViolations(page, `${variant.name}/${name}`);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
