import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../../e2e/driver/chromium';

const YELLOW = '#FFD400';
const INK = '#0E1116';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/CarbTuner/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const mark = readFileSync('scripts/icons/mark.svg', 'utf8').match(/ d="([^"]+)"/)?.[1];
if (!mark) throw new Error('mark.svg must hold the mark as one path.');

/** `scale` shrinks the mark on the 512-unit plate, to keep it inside whatever shape the system cuts out. */
const plate = (cornerRadius: number, scale: number) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">
  <title>Carb Tuner</title>
  <rect width="512" height="512" rx="${cornerRadius}" fill="${YELLOW}"/>
  <path fill="${INK}" fill-rule="evenodd" transform="translate(256 256) scale(${scale}) translate(-256 -256)" d="${mark}"/>
</svg>
`;
const rounded = plate(96, 1);
const round = plate(256, 0.92);
const square = plate(0, 0.96);
const maskable = plate(0, 0.78);

/** Android shows the middle 72 dp of these 108. */
const adaptiveForeground = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="512" android:viewportHeight="512">
    <group android:pivotX="256" android:pivotY="256" android:scaleX="0.62" android:scaleY="0.62">
        <path android:fillColor="${INK}" android:fillType="evenOdd" android:pathData="${mark}" />
    </group>
</vector>
`;

const pictures: [path: string, svg: string, pixels: number][] = [
  ['public/icon-192.png', rounded, 192],
  ['public/icon-512.png', rounded, 512],
  ['public/icon-maskable-512.png', maskable, 512],
  ['public/apple-touch-icon.png', square, 180],
  [`${IOS}/AppIcon.appiconset/icon-1024.png`, square, 1024],
  [`${IOS}/LaunchPlate.imageset/plate@2x.png`, rounded, 240],
  [`${IOS}/LaunchPlate.imageset/plate@3x.png`, rounded, 360],
];
for (const [density, factor] of Object.entries(ANDROID_DENSITIES)) {
  pictures.push([`${ANDROID}/mipmap-${density}/ic_launcher.png`, rounded, 48 * factor]);
  pictures.push([`${ANDROID}/mipmap-${density}/ic_launcher_round.png`, round, 48 * factor]);
}

function write(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

async function render() {
  write('public/icon.svg', rounded);
  write(`${ANDROID}/drawable/ic_launcher_foreground.xml`, adaptiveForeground);
  const browser = await chromium.launch({ executablePath: chromiumPath });
  try {
    const page = await browser.newPage();
    for (const [path, svg, pixels] of pictures) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      // The App Store refuses an icon that has an alpha channel.
      write(path, await page.screenshot({ omitBackground: svg !== square }));
    }
  } finally {
    await browser.close();
  }
}

void render();
