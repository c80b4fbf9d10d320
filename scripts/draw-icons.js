// Draws the launcher icons, the splash logo and the notification icon from one path. It needs ImageMagick.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { run } from './programs.js';

// A speech bubble with a heart cut out, centred in a square of 100.
const BUBBLE = 'M22,8 H78 A20,20 0 0,1 98,28 V60 A20,20 0 0,1 78,80 H44 L22,98 V80 A20,20 0 0,1 2,60 V28';
const HEART = 'M50,65 C40,57 28,49 28,38 C28,24 45,21 50,34 C55,21 72,24 72,38 C72,49 60,57 50,65';
const MARK = `${BUBBLE} A20,20 0 0,1 22,8 Z ${HEART} Z`;

const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/Telepsych/Images.xcassets';
const LAUNCHER_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const CANVAS = 2048;
const TEAL = '#27798D';

/** `share` is how much of the side the mark takes. */
function drawVector(name, dp, share) {
  const side = Math.round(100 / share);
  const margin = (side - 100) / 2;
  writeFileSync(
    `${ANDROID}/drawable/${name}.xml`,
    `<!-- Written by scripts/draw-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`,
  );
}

function drawPng(file, pixels, { share, ground, opaque }) {
  const margin = (CANVAS * (1 - share)) / 2;
  const scale = (CANVAS * share) / 100;
  const mark = `translate ${margin},${margin} scale ${scale},${scale} fill-rule evenodd path '${MARK}'`;
  mkdirSync(dirname(file), { recursive: true });
  run('convert', [
    ...['-size', `${CANVAS}x${CANVAS}`, `xc:${opaque ? TEAL : 'none'}`],
    ...(ground ? ['-fill', TEAL, '-draw', ground] : []),
    ...['-fill', 'white', '-draw', mark, '-resize', `${pixels}x${pixels}`, '-strip'],
    `${opaque ? 'PNG24' : 'PNG32'}:${file}`,
  ]);
}

drawVector('ic_launcher_foreground', 108, 0.42);
drawVector('bootsplash_logo', 288, 1 / 3);
drawVector('ic_notification', 24, 0.9);
// Android 7 has no adaptive icons.
for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
  const ground = 'circle 1024,1024 1024,84';
  drawPng(`${ANDROID}/mipmap-${density}/ic_launcher.png`, pixels, { share: 0.52, ground });
}
// Xcode makes the other sizes. The App Store refuses an icon with an alpha channel.
drawPng(`${IOS}/AppIcon.appiconset/icon.png`, 1024, { share: 0.6, opaque: true });
for (const scale of [2, 3])
  drawPng(`${IOS}/SplashLogo.imageset/logo@${scale}x.png`, 96 * scale, { share: 1 });
