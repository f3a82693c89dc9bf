/** Draws the app icon and the launch logo, and writes them into android/ and ios/. */

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/environment';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/RenoKira/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const LAUNCH_LOGO_POINTS = 96;
const LEGACY_ICON_POINTS = 48;
const ADAPTIVE_ICON_POINTS = 108;

/** A house around an equals sign, in a 108-unit square. The sign is cut out for themed icons. */
const HOUSE = `
  <mask id="sign">
    <rect width="108" height="108" fill="#fff"/>
    <path d="M41 56h26M41 71h26" stroke="#000" stroke-width="8" stroke-linecap="round"/>
  </mask>
  <path d="M54 22 84 46v38H24V46z" fill="#fff" stroke="#fff" stroke-width="8"
    stroke-linejoin="round" mask="url(#sign)"/>`;
const MARK = `<rect x="34" y="65" width="40" height="12" fill="#f59e0b"/>${HOUSE}`;

function scaleAroundCentre(content: string, scale: number): string {
  return `<g transform="scale(${scale})" transform-origin="54 54">${content}</g>`;
}

function drawTile(cornerRadius: number, markScale = 1): string {
  const background = `<rect width="108" height="108" rx="${cornerRadius}" fill="#2563eb"/>`;
  return background + scaleAroundCentre(MARK, markScale);
}

/** Launchers crop an adaptive icon to as little as its central 66-unit circle. */
const ADAPTIVE_SCALE = 0.64;

const images: [path: string, pixels: number, content: string][] = [
  [`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, 1024, drawTile(0)],
  [
    `${IOS_ASSETS}/LaunchLogo.imageset/logo@2x.png`,
    LAUNCH_LOGO_POINTS * 2,
    drawTile(24),
  ],
  [
    `${IOS_ASSETS}/LaunchLogo.imageset/logo@3x.png`,
    LAUNCH_LOGO_POINTS * 3,
    drawTile(24),
  ],
  [
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
    LAUNCH_LOGO_POINTS * 4,
    drawTile(24),
  ],
];
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  images.push(
    [`${prefix}.png`, LEGACY_ICON_POINTS * scale, drawTile(24)],
    [`${prefix}_round.png`, LEGACY_ICON_POINTS * scale, drawTile(54, 0.9)],
    [
      `${prefix}_foreground.png`,
      ADAPTIVE_ICON_POINTS * scale,
      scaleAroundCentre(MARK, ADAPTIVE_SCALE),
    ],
    [
      `${prefix}_monochrome.png`,
      ADAPTIVE_ICON_POINTS * scale,
      scaleAroundCentre(HOUSE, ADAPTIVE_SCALE),
    ],
  );
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [path, pixels, content] of images) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="0 0 108 108" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
