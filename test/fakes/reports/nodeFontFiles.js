import { readFileSync } from 'node:fs';

/** Reads the real fonts. The working directory must be the project's root. */
export const nodeFontFiles = {
  readFont: async fontName =>
    readFileSync(`assets/fonts/${fontName}.ttf`, 'base64'),
};
