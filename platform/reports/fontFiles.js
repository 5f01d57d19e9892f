import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

export const fontFiles = {
  /** Resolves to the bundled TrueType file of `fontName`, a value of `fonts`, in base64. */
  readFont: fontName =>
    Platform.OS === 'android'
      ? readFileAssets(`fonts/${fontName}.ttf`, 'base64')
      : readFile(`${MainBundlePath}/${fontName}.ttf`, 'base64'),
};
