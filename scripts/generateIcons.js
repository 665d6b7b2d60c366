// Draws the images in assets/ as SVG and rasterizes them with Chromium.

import path from "node:path";

import { LIGHT_COLORS } from "../src/constants/palette";
import { launchBrowser } from "./preview/browser";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets");
const { heroGradient, heroText, heroTextSecondary, ring: ringColor, ringTrack } = LIGHT_COLORS;

function drawGradient({ width = 100, height = 100, cornerRadius = 0 } = {}) {
  return `<linearGradient id="navy" x2="1" y2="1">
      <stop stop-color="${heroGradient[0]}"/><stop offset="1" stop-color="${heroGradient[1]}"/>
    </linearGradient>
    <rect width="${width}" height="${height}" rx="${cornerRadius}" fill="url(#navy)"/>`;
}

// The ring and the tally marks are centred on the origin, and the ring's diameter is 100.
function drawRing(percent, arcColor) {
  const circle = `r="44.5" fill="none" stroke-width="11"`;
  return `<circle ${circle} stroke="${ringTrack}"/>
    <circle ${circle} stroke="${arcColor}" stroke-linecap="round" pathLength="100"
      stroke-dasharray="${percent} 100" transform="rotate(-90)"/>`;
}

function drawTallyMarks(slashColor) {
  const slash = `d="M-25 11L25 -11" stroke-linecap="round"`;
  // The mask leaves a gap around the slash, which keeps it distinct in one colour.
  return `<mask id="gap" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <path ${slash} stroke="black" stroke-width="9.5"/>
    </mask>
    <path d="M-16.5 -18v36M-5.5 -18v36M5.5 -18v36M16.5 -18v36" mask="url(#gap)"
      stroke="${heroText}" stroke-width="6" stroke-linecap="round"/>
    <path ${slash} stroke="${slashColor}" stroke-width="6"/>`;
}

/** `scale` is the mark's diameter as a fraction of the image's width. */
function drawMark(scale, accentColor = ringColor) {
  return `<g transform="translate(50 50) scale(${scale})">
    ${drawRing(75, accentColor)}${drawTallyMarks(accentColor)}
  </g>`;
}

function drawWidgetPreview() {
  const title = `fill="${heroText}" font-weight="800"`;
  const caption = `fill="${heroTextSecondary}" font-weight="500" font-size="13"`;
  return `${drawGradient({ width: 320, height: 150, cornerRadius: 22 })}
    <g font-family="Roboto, Inter, sans-serif">
      <g transform="translate(72 75) scale(1.15)">${drawRing(58, ringColor)}</g>
      <text x="72" y="79" text-anchor="middle" font-size="36" ${title}>5</text>
      <text x="72" y="98" text-anchor="middle" ${caption}>days to go</text>
      <circle cx="150" cy="38" r="4" fill="${ringColor}"/>
      <text x="160" y="42" ${caption}>In since 09:12</text>
      <text x="146" y="64" font-size="16" ${title}>Head office</text>
      <text x="146" y="94" font-size="24" ${title}>2h 41m</text>
      <text x="146" y="116" ${caption}>7/12 in March</text>
    </g>`;
}

// Android launchers may mask an adaptive icon down to its central 61%.
const IMAGES = [
  { name: "icon", shapes: drawGradient() + drawMark(0.74) },
  { name: "adaptive-icon-background", shapes: drawGradient() },
  { name: "adaptive-icon-foreground", shapes: drawMark(0.5) },
  { name: "adaptive-icon-monochrome", shapes: drawMark(0.5, heroText) },
  { name: "splash-icon", shapes: drawMark(0.8) },
  { name: "notification-icon", shapes: drawMark(0.92, heroText), width: 96, height: 96 },
  {
    name: "android-widget-preview",
    shapes: drawWidgetPreview(),
    viewBox: "0 0 320 150",
    width: 960,
    height: 450,
  },
];

async function writeImage(page, image) {
  const { name, shapes, viewBox = "0 0 100 100", width = 1024, height = 1024 } = image;
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="${viewBox}" display="block">${shapes}</svg></body>`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
}

async function generateIcons() {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const image of IMAGES) await writeImage(page, image);
  await browser.close();
}

generateIcons();
