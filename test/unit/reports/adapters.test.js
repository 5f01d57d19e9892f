import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createReportsAdapters } from '../../../platform/reports';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Twoply.app',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const { fontFiles, viewCapture } = createReportsAdapters();

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { width: 360, height: 450 }],
  ['android', { width: 1080, height: 1350 }],
])(
  'on %s a 3x screen asks for 1080 x 1350 pixels as %j',
  (platformName, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    viewCapture.captureView(7, {
      format: 'png',
      pixelSize: { width: 1080, height: 1350 },
    });
    expect(captureRef).toHaveBeenLastCalledWith(
      7,
      expect.objectContaining({ result: 'base64', ...expectedSize }),
    );
  },
);

test.each([
  ['ios', '/Twoply.app/DMSans-Bold.ttf', readFile],
  ['android', 'fonts/DMSans-Bold.ttf', readFileAssets],
])('on %s a font is read from %s', (platformName, expectedPath, readMock) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  fontFiles.readFont('DMSans-Bold');
  expect(readMock).toHaveBeenLastCalledWith(expectedPath, 'base64');
});
