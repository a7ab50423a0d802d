import path from 'node:path';
import type { Page } from '@playwright/test';
import { OUTPUT_DIRECTORY, VARIANTS, VIEWPORTS } from './environment';

export interface CaptureOutput {
  runName: string;
  areaName: string;
}

const MAX_PAGE_COUNT = 8;
const MIN_OVERFLOW = 24;
const LAYOUT_DELAY_MS = 350;

/** Runs in the page. Returns the scroll view under the screen's lower half. */
function findScrollView(minOverflow: number): Element | null {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.55);
  while (
    element &&
    !(
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      element.scrollHeight - element.clientHeight > minOverflow
    )
  ) {
    element = element.parentElement;
  }
  return element;
}

/** Saves `<prefix>.png`, then `<prefix>.2.png` and so on for content to scroll to. */
async function capturePages(page: Page, pathPrefix: string): Promise<void> {
  await page.screenshot({ path: `${pathPrefix}.png` });
  const handle = await page.evaluateHandle(findScrollView, MIN_OVERFLOW);
  const scrollView = handle.asElement();
  if (!scrollView) {
    return;
  }
  const initialOffset = await scrollView.evaluate(view => view.scrollTop);
  for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    const distance = await scrollView.evaluate(view => {
      const offset = view.scrollTop;
      view.scrollTop += view.clientHeight * 0.9;
      return view.scrollTop - offset;
    });
    if (distance <= MIN_OVERFLOW) {
      break;
    }
    await page.screenshot({ path: `${pathPrefix}.${pageNumber}.png` });
  }
  await scrollView.evaluate((view, offset) => {
    view.scrollTop = offset;
  }, initialOffset);
}

export async function captureVariants(
  page: Page,
  { runName, areaName }: CaptureOutput,
  captureName: string,
): Promise<void> {
  for (const { name, colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    // With `emulateMedia`, a render before the change event can suppress that event.
    await page.evaluate(
      value => window.preview.setColorScheme(value),
      colorScheme,
    );
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await capturePages(
      page,
      path.join(OUTPUT_DIRECTORY, `${runName}-${name}`, areaName, captureName),
    );
  }
  await page.setViewportSize(VIEWPORTS[390]);
}
