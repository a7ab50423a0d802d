import path from 'node:path';
import { test } from '@playwright/test';
import { emulateFontScale } from './fontScale';
import { PreviewApp } from './PreviewApp';

export interface RunOptions {
  language: 'en' | 'de';
  fontScale: number;
}

/** Playwright's `test`, with an `app` fixture in the project's language and text size. */
export const scene = test.extend<RunOptions & { app: PreviewApp }>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  app: async ({ page, language, fontScale }, provide, { file, project }) => {
    if (fontScale !== 1) {
      await emulateFontScale(page, fontScale);
    }
    const areaName = path.basename(file, '.ts');
    await provide(
      new PreviewApp(page, language, { runName: project.name, areaName }),
    );
  },
});
