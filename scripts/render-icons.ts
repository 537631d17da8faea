// Renders the app icons and splash images in app/assets from the mascot. Run `npm run icons`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { mascotShapes as shapes } from '../app/src/components/mascotShapes';
import { palettes, type Colors } from '../app/src/theme/colors';

const outputDirectory = path.join(__dirname, '../app/assets');
const canvasSize = 1024;

type MascotColors = Pick<Colors, 'primary' | 'secondary' | 'card' | 'textSecondary'>;

function drawMug(transform: string, color: string, faceColor: string): string {
  return `<g transform="${transform}" fill="none" stroke-linecap="round">
    <path d="${shapes.handle}" stroke="${color}" stroke-width="${shapes.handleWidth}"/>
    <path d="${shapes.body}" fill="${color}"/>
    <path d="${shapes.face}" stroke="${faceColor}" stroke-width="${shapes.faceWidth * 1.2}"/>
  </g>`;
}

/** Centres the mascot at `widthRatio` of the canvas. The heart is solid: dots vanish when small. */
function drawMascot(colors: MascotColors, widthRatio: number): string {
  const scale = (canvasSize * widthRatio) / shapes.width;
  const left = (canvasSize - shapes.width * scale) / 2;
  const top = (canvasSize - shapes.height * scale) / 2;
  return `<g transform="translate(${left} ${top}) scale(${scale})">
    <path d="${shapes.heart}" fill="none" stroke="${colors.textSecondary}" stroke-width="2.8" stroke-linejoin="round"/>
    ${drawMug(shapes.leftMugTransform, colors.primary, colors.card)}
    ${drawMug(shapes.rightMugTransform, colors.secondary, colors.card)}
  </g>`;
}

function drawBackground(colors: Colors, cornerRadius = 0): string {
  return `<linearGradient id="tints" x1="0.2" y1="0.1" x2="0.8" y2="0.9">
    <stop stop-color="${colors.primaryTint}"/><stop offset="1" stop-color="${colors.secondaryTint}"/>
  </linearGradient>
  <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#tints)"/>`;
}

/** Android reads only the alpha channel of these icons, so the faces are cut out. */
function drawSilhouette(widthRatio: number): string {
  const maskColors = { primary: '#fff', secondary: '#fff', textSecondary: '#fff', card: '#000' };
  return `<mask id="mascot">${drawMascot(maskColors, widthRatio)}</mask>
  <rect width="100%" height="100%" fill="#fff" mask="url(#mascot)"/>`;
}

function writeImage(fileName: string, content: string, pixelSize = canvasSize): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvasSize} ${canvasSize}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render();
  writeFileSync(path.join(outputDirectory, fileName), image.asPng());
}

const { light, dark } = palettes;
/** Launchers crop an adaptive icon to as little as a circle of 61% of its width. */
const adaptiveWidthRatio = 0.55;

writeImage('icon.png', drawBackground(light) + drawMascot(light, 0.82));
writeImage('icon-dark.png', drawBackground(dark) + drawMascot(dark, 0.82));
writeImage('adaptive-icon-background.png', drawBackground(light));
writeImage('adaptive-icon-foreground.png', drawMascot(light, adaptiveWidthRatio));
writeImage('adaptive-icon-monochrome.png', drawSilhouette(adaptiveWidthRatio));
writeImage('notification-icon.png', drawSilhouette(1), 96);
writeImage('splash.png', drawBackground(light, canvasSize / 2) + drawMascot(light, 0.76));
writeImage('splash-dark.png', drawBackground(dark, canvasSize / 2) + drawMascot(dark, 0.76));
