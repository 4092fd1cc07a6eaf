import { readFile, writeFile } from "node:fs/promises";
import { Resvg } from "@resvg/resvg-js";

const IMAGE_DIRECTORY = new URL("../src/assets/images/", import.meta.url);
const BLUE = "#1864ab";
const DARK_BLUE = "#12304f";

// `logoScale` is the logo's share of the image width.
const IMAGES = [
  { name: "icon", size: 1024, logoScale: 0.76, background: BLUE },
  { name: "icon-dark", size: 1024, logoScale: 0.76, background: DARK_BLUE },
  // Android launchers can crop everything outside a circle of 66/108 of the width.
  { name: "adaptive-icon", size: 1024, logoScale: 0.52 },
  { name: "monochrome-icon", size: 1024, logoScale: 0.52, isMonochrome: true },
  // Android 12 and later crop the splash image to a circle.
  { name: "splash-icon", size: 1024, logoScale: 0.8 },
  { name: "notification-icon", size: 96, logoScale: 1, isMonochrome: true },
];

function renderImage(logoSvg, { size, logoScale, background, isMonochrome }) {
  const logo = isMonochrome
    ? logoSvg.replaceAll(/fill="#\w+"/g, 'fill="#fff"')
    : logoSvg;
  const offset = (size * (1 - logoScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g transform="translate(${offset} ${offset}) scale(${logoScale})">${logo}</g>
  </svg>`;
  return new Resvg(svg, { background, font: { loadSystemFonts: false } })
    .render()
    .asPng();
}

const logoSvg = await readFile(new URL("logo.svg", IMAGE_DIRECTORY), "utf8");
for (const image of IMAGES) {
  const fileName = `${image.name}.png`;
  await writeFile(
    new URL(fileName, IMAGE_DIRECTORY),
    renderImage(logoSvg, image),
  );
  console.log(`Wrote src/assets/images/${fileName}`);
}
