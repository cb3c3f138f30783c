import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const BUNDLE_DIRECTORY = path.resolve(import.meta.dirname, '../build/bundles');

export function getBundlePaths(platform: Platform): Record<'script' | 'sourceMap' | 'bytecode', string> {
  const basePath = path.join(BUNDLE_DIRECTORY, platform);
  return { script: `${basePath}.js`, sourceMap: `${basePath}.js.map`, bytecode: `${basePath}.hbc` };
}
