// Renders the app icons, launch images and widget images from the companions.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { createServer } from 'vite';
import playwrightConfig from '../playwright.config.mjs';
import { ROOT_DIRECTORY } from './lib/commands.mjs';

const IOS_CATALOG = 'ios/Twoply/Images.xcassets';
const WIDGET_CATALOG = 'ios/TwoplyWidgets/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher mask can crop an adaptive icon to the central 66 of its 108 dp.
const ADAPTIVE_EXTENT = 304;

// An image's `props` are those of IconImage in icons/main.js.
const LAUNCH_IMAGES = [2, 3].map(scale => ({
  filePath: `${IOS_CATALOG}/LaunchImage.imageset/LaunchImage@${scale}x.png`,
  sizePx: 200 * scale,
  props: { extent: 200, hasShadow: true },
}));

const getIosIconPath = ({ nativeName }) => {
  const name = nativeName ?? 'AppIcon';
  return `${IOS_CATALOG}/${name}.appiconset/${name}.png`;
};

const getMipmapName = ({ id, nativeName }) =>
  nativeName ? `ic_launcher_${id}` : 'ic_launcher';

const listIconImages = icon => {
  const adaptiveProps = { icon, extent: ADAPTIVE_EXTENT };
  return [
    {
      filePath: getIosIconPath(icon),
      sizePx: 1024,
      props: { icon, extent: 200, backdrop: 'square', hasShadow: true },
    },
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => {
      const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/${getMipmapName(
        icon,
      )}`;
      return [
        {
          filePath: `${prefix}.png`,
          sizePx: 48 * scale,
          props: { icon, extent: 210, backdrop: 'circle', hasShadow: true },
        },
        {
          filePath: `${prefix}_foreground.png`,
          sizePx: 108 * scale,
          props: { ...adaptiveProps, hasShadow: true },
        },
        {
          filePath: `${prefix}_monochrome.png`,
          sizePx: 108 * scale,
          props: { ...adaptiveProps, hasShadow: false, isMonochrome: true },
        },
      ];
    }),
  ];
};

// A Live Activity does not draw an image that is larger than its presentation.
const WIDGET_VARIANTS = {
  idle: { sizePt: 110, mood: 'idle', extent: 200, hasShadow: true },
  sitting: { sizePt: 72, mood: 'sitting', extent: 200, hasShadow: true },
  compact: { sizePt: 30, mood: 'idle', extent: 192, hasShadow: false },
};

const listWidgetImages = companionId =>
  Object.entries(WIDGET_VARIANTS).map(([variant, { sizePt, ...props }]) => {
    const name = `${companionId}-${variant}`;
    return {
      filePath: `${WIDGET_CATALOG}/${name}.imageset/${name}@3x.png`,
      sizePx: sizePt * 3,
      props: { ...props, companionId, centre: { x: 102, y: 99 } },
    };
  });

const writeImageSet = ({ filePath }) => {
  const directory = path.join(ROOT_DIRECTORY, path.dirname(filePath));
  const contents = {
    images: [
      { filename: path.basename(filePath), idiom: 'universal', scale: '3x' },
    ],
    info: { author: 'xcode', version: 1 },
  };
  mkdirSync(directory, { recursive: true });
  writeFileSync(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
};

const renderImage = async (page, baseUrl, { filePath, sizePx, props }) => {
  const query = new URLSearchParams({ props: JSON.stringify(props) });
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.goto(`${baseUrl}?${query}`);
  await page.locator('svg').screenshot({
    path: path.join(ROOT_DIRECTORY, filePath),
    // The App Store rejects an icon that has an alpha channel.
    omitBackground: props.backdrop !== 'square',
  });
  console.log(filePath);
};

const server = await createServer({
  configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
  root: path.join(import.meta.dirname, 'icons'),
  cacheDir: path.join(ROOT_DIRECTORY, 'build/icons'),
  logLevel: 'warn',
  server: { strictPort: false },
});
const browser = await chromium.launch(playwrightConfig.use.launchOptions);
try {
  await server.listen();
  const page = await browser.newPage();
  page.on('pageerror', error => console.error(error.message));
  const { COMPANIONS } = await server.ssrLoadModule(
    path.join(ROOT_DIRECTORY, 'constants/companions.js'),
  );
  const { APP_ICONS } = await server.ssrLoadModule(
    path.join(ROOT_DIRECTORY, 'constants/appIcons.js'),
  );
  const iconImages = APP_ICONS.flatMap(listIconImages);
  const widgetImages = Object.keys(COMPANIONS).flatMap(listWidgetImages);
  widgetImages.forEach(writeImageSet);
  for (const image of [...iconImages, ...LAUNCH_IMAGES, ...widgetImages]) {
    await renderImage(page, server.resolvedUrls.local[0], image);
  }
} finally {
  await browser.close();
  await server.close();
}
