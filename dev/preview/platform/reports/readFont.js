import boldUrl from '../../../../assets/fonts/DMSans-Bold.ttf?url';
import mediumUrl from '../../../../assets/fonts/DMSans-Medium.ttf?url';
import regularUrl from '../../../../assets/fonts/DMSans-Regular.ttf?url';
import { fonts } from '../../../../theme';

const FONT_URLS = {
  [fonts.regular]: regularUrl,
  [fonts.medium]: mediumUrl,
  [fonts.bold]: boldUrl,
};

export const readFont = async fontName => {
  const response = await fetch(FONT_URLS[fontName]);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
};
