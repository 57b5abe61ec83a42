import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/App/App/Assets.xcassets';
const LIGHT = { ground: '#f2f2f7', tint: '#0058d0' };
const DARK = { ground: '#000000', tint: '#64a8ff' };
const WHITE = '#ffffff';

/** A shield with a switch cut out of it, switched on. It fills a square of 100. */
const MARK = [
  'M50,0 C62,8 76,13 91,14 L91,49 C91,73 74,91 50,100 C26,91 9,73 9,49 L9,14 C24,13 38,8 50,0 Z',
  'M38,31 L62,31 A16,16 0 0 1 62,63 L38,63 A16,16 0 0 1 38,31 Z',
  'M62,35.5 A11.5,11.5 0 0 1 62,58.5 A11.5,11.5 0 0 1 62,35.5 Z',
].join(' ');

/** `share` is how much of the side the mark takes, and `radius` rounds the ground's corners. */
function svg(ground: string, ink: string, share: number, radius = 0): string {
  const inset = 50 * (1 - share);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${radius}" fill="${ground}"/>
  <path transform="translate(${inset} ${inset}) scale(${share})" fill="${ink}" fill-rule="evenodd" d="${MARK}"/>
</svg>
`;
}

function vector(ink: string, share: number, sizeDp: number): string {
  const inset = (50 * (1 - share)).toFixed(1);
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/native/draw-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <group android:translateX="${inset}" android:translateY="${inset}" android:scaleX="${share}" android:scaleY="${share}">
        <path android:fillColor="${ink}" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`;
}

const png = (drawing: string, sidePx: number) =>
  sharp(Buffer.from(drawing), { density: (72 * sidePx) / 100 })
    .resize(sidePx)
    .png({ compressionLevel: 9 });
/** The App Store refuses an icon that has an alpha channel. */
const opaque = (drawing: string, sidePx: number) => png(drawing, sidePx).removeAlpha().toBuffer();

const square = svg(LIGHT.tint, WHITE, 0.625);
const rounded = svg(LIGHT.tint, WHITE, 0.75, 22);

const files = {
  'public/favicon.svg': rounded,
  'public/icon-192.png': await png(rounded, 192).toBuffer(),
  'public/icon-512.png': await png(rounded, 512).toBuffer(),
  'public/icon-maskable-512.png': await opaque(square, 512),
  'public/apple-touch-icon.png': await opaque(square, 180),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: await png(rounded, 192).toBuffer(),
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: vector(WHITE, 0.44, 108),
  [`${ANDROID}/drawable/ic_notification.xml`]: vector(WHITE, 0.9, 24),
  [`${ANDROID}/drawable/splash.xml`]: vector('@color/tint', 0.36, 288),
  [`${IOS}/AppIcon.appiconset/icon.png`]: await opaque(square, 1024),
  [`${IOS}/Splash.imageset/splash.png`]: await opaque(svg(LIGHT.ground, LIGHT.tint, 0.125), 2732),
  [`${IOS}/Splash.imageset/splash-dark.png`]: await opaque(
    svg(DARK.ground, DARK.tint, 0.125),
    2732,
  ),
};

for (const [path, content] of Object.entries(files)) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}
