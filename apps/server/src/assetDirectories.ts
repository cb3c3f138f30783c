import path from 'node:path';

// The build writes every entry point directly into dist/, so these paths hold from src/ and from dist/.

export const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../migrations');

/** Holds `Metropolis-{Medium,SemiBold,Bold,ExtraBold}.otf`, which the app and the PDF reports share. */
export const FONTS_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/src/assets/fonts');
