import { mkdir, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getVisibleText } from './actions.js';

// The default size is last, so the test continues at that size.
const VARIANTS = [
  { name: '320x568', width: 320, height: 568, fontScale: '100%' },
  { name: '360x640-large-text', width: 360, height: 640, fontScale: '130%' },
  { name: '390x844', width: 390, height: 844, fontScale: '100%' },
];
const STABLE_FRAME_COUNT = 2;

async function captureStableFrame(page) {
  const frames = [];
  async function isFrameStable() {
    frames.push(await page.screenshot({ animations: 'disabled' }));
    const latestFrames = frames.slice(-STABLE_FRAME_COUNT);
    const drawingMapCount = await page
      .locator('[data-testid=map]:not([data-ready=true]):visible')
      .count();
    return (
      drawingMapCount === 0 &&
      latestFrames.length === STABLE_FRAME_COUNT &&
      latestFrames.every((frame) => frame.equals(latestFrames[0]))
    );
  }
  await expect.poll(isFrameStable, { intervals: [30] }).toBe(true);
  return frames.at(-1);
}

/** Saves the current screen as `screenshots/<variant>/<name>.png`, for each phone variant. */
export async function captureScreen(page, name) {
  for (const { name: variantName, width, height, fontScale } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.evaluate(
      (fontSize) => document.documentElement.style.setProperty('font-size', fontSize),
      fontScale,
    );
    await mkdir(`screenshots/${variantName}`, { recursive: true });
    await writeFile(`screenshots/${variantName}/${name}.png`, await captureStableFrame(page));
  }
}

/** Captures the screen as `name` once it shows `text`. */
export async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
