import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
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

test('the image size is requested in pixels', () => {
  const pixelSize = { width: 1080, height: 1350 };
  viewCapture.captureView(7, { format: 'png', pixelSize });
  expect(captureRef).toHaveBeenLastCalledWith(
    7,
    expect.objectContaining({ result: 'base64', sizeUnit: 'px', ...pixelSize }),
  );
});

test.each([
  ['ios', '/Twoply.app/DMSans-Bold.ttf', readFile],
  ['android', 'fonts/DMSans-Bold.ttf', readFileAssets],
])('on %s a font is read from %s', (platformName, expectedPath, readMock) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  fontFiles.readFont('DMSans-Bold');
  expect(readMock).toHaveBeenLastCalledWith(expectedPath, 'base64');
});
