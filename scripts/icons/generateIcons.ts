import {readFileSync} from 'node:fs';
import type {BarIcon} from '../../src/navigation/barIcons';
import {launchChromium} from '../launchChromium';
import {ADAPTIVE_VIEW_BOX, APP_ICON_VIEW_BOX, createSvg, drawAppIcon, GLASS, MONOCHROME_GLASS} from './artwork';

interface IconFile {
  path: string;
  svg: string;
  pixelSize: number;
}

const LUCIDE_NAMES: Record<BarIcon, string> = {
  add: 'plus',
  back: 'chevron-left',
  close: 'x',
  edit: 'pencil',
  expand: 'maximize-2',
  flights: 'beer',
  reorder: 'arrow-up-down',
  search: 'search',
  settings: 'settings',
};
const SCALE_SUFFIXES = {'': 1, '@2x': 2, '@3x': 3};
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ASSET_DIRECTORY = 'ios/BeerScoresheet/Images.xcassets';
const ROUNDED_ICON = createSvg(APP_ICON_VIEW_BOX, drawAppIcon(17));

function listScaledFiles(basePath: string, svg: string, pointSize: number): IconFile[] {
  return Object.entries(SCALE_SUFFIXES).map(([suffix, scale]) => ({
    path: `${basePath}${suffix}.png`,
    svg,
    pixelSize: pointSize * scale,
  }));
}

function listMipmapFiles(name: string, svg: string, pointSize: number): IconFile[] {
  return Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
    path: `android/app/src/main/res/mipmap-${density}/${name}.png`,
    svg,
    pixelSize: pointSize * scale,
  }));
}

function listIconFiles(): IconFile[] {
  return [
    ...Object.entries(LUCIDE_NAMES).flatMap(([name, lucideName]) => {
      const svg = readFileSync(require.resolve(`lucide-static/icons/${lucideName}.svg`), 'utf8');
      return listScaledFiles(`src/navigation/icons/${name}`, svg, 24);
    }),
    {
      path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
      svg: createSvg(APP_ICON_VIEW_BOX, drawAppIcon(0)),
      pixelSize: 1024,
    },
    ...listScaledFiles(`${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon`, ROUNDED_ICON, 112),
    ...listMipmapFiles('ic_launcher', ROUNDED_ICON, 48),
    ...listMipmapFiles('ic_launcher_foreground', createSvg(ADAPTIVE_VIEW_BOX, GLASS), 108),
    ...listMipmapFiles('ic_launcher_monochrome', createSvg(ADAPTIVE_VIEW_BOX, MONOCHROME_GLASS), 108),
    ...listMipmapFiles('launch_icon', ROUNDED_ICON, 112),
  ];
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const {path, svg, pixelSize} of listIconFiles()) {
      await page.setViewportSize({width: pixelSize, height: pixelSize});
      await page.setContent(`<style>svg {position: fixed; inset: 0; width: 100%; height: 100%}</style>${svg}`);
      await page.screenshot({path, omitBackground: true});
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
