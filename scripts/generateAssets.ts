import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {LOGO_SIZE, logoStrokes} from '../src/assets/logo';
import {colors} from '../src/theme';
import {renderAlarmSound} from './renderAlarmSound';

// Writes the launcher icons, splash images and alarm sound. Run it after changing the logo.

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Roostline/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SPLASH_POINTS = 120;

interface LogoStyle {
  /** The logo's share of the image width. */
  scale: number;
  /** Corner radius of the background, in percent; undefined leaves it transparent. */
  cornerRadius?: number;
  color?: string;
}

function composeSvg({scale, cornerRadius, color}: LogoStyle, pixels: number): string {
  const margin = (LOGO_SIZE * (1 - scale)) / 2;
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${colors.background}"/>`;
  const strokes = logoStrokes.map(
    stroke =>
      `<path d="${stroke.path}" stroke="${color ?? stroke.color}" stroke-width="${stroke.width}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    ${background}
    <g transform="translate(${margin} ${margin}) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">${strokes.join('')}</g>
  </svg>`;
}

async function writeLogo(file: string, pixels: number, style: LogoStyle): Promise<void> {
  const image = sharp(Buffer.from(composeSvg(style, pixels)));
  await mkdir(path.dirname(file), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (style.cornerRadius === 0 ? image.removeAlpha() : image).toFile(file);
}

async function main(): Promise<void> {
  for (const [density, factor] of Object.entries(ANDROID_DENSITIES)) {
    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writeLogo(`${mipmap}/ic_launcher.png`, 48 * factor, {scale: 0.74, cornerRadius: 20});
    await writeLogo(`${mipmap}/ic_launcher_round.png`, 48 * factor, {
      scale: 0.68,
      cornerRadius: 50,
    });
    await writeLogo(`${mipmap}/ic_launcher_foreground.png`, 108 * factor, {scale: 0.48});
    await writeLogo(`${drawable}/splash_logo.png`, SPLASH_POINTS * factor, {scale: 1});
    await writeLogo(`${drawable}/ic_notification.png`, 24 * factor, {scale: 1, color: colors.text});
  }
  await writeLogo(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, 1024, {
    scale: 0.74,
    cornerRadius: 0,
  });
  for (const factor of [1, 2, 3]) {
    await writeLogo(
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${factor}x.png`,
      SPLASH_POINTS * factor,
      {scale: 1},
    );
  }
  await writeFile('src/assets/alarm.wav', renderAlarmSound());
}

void main();
