import path from 'node:path';
import { getDatabaseUrl } from '../../e2e/support/environment';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const { env } = process;

// The defaults differ from those of `npm run dev` and e2e/, so all can run at once.
export const API_PORT = Number(env.SCREENSHOTS_API_PORT ?? 8200);
export const METRO_PORT = Number(env.SCREENSHOTS_METRO_PORT ?? 8281);
export const IS_API_EXTERNAL = env.SCREENSHOTS_API_PORT !== undefined;
export const IS_METRO_EXTERNAL = env.SCREENSHOTS_METRO_PORT !== undefined;

function resolveDatabaseUrl(): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${env.SCREENSHOTS_DATABASE ?? 'ebbwell_screenshots'}`;
  return url.href;
}

export const DATABASE_URL = resolveDatabaseUrl();

export const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 568 },
};

const ALL_VARIANTS = (['390', '320'] as const).flatMap(width =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `${colorScheme}-${width}`,
    colorScheme,
    viewport: VIEWPORTS[width],
  })),
);

function selectVariants(filter: string | undefined) {
  if (!filter) {
    return ALL_VARIANTS;
  }
  return filter.split(',').map(name => {
    const variant = ALL_VARIANTS.find(candidate => candidate.name === name);
    if (!variant) {
      const names = ALL_VARIANTS.map(candidate => candidate.name).join(', ');
      throw new Error(`SCREENSHOTS_VARIANTS has "${name}"; expected ${names}.`);
    }
    return variant;
  });
}

export const VARIANTS = selectVariants(env.SCREENSHOTS_VARIANTS);
