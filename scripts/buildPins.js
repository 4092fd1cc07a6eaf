import { writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { Resvg } from "@resvg/resvg-js";
import {
  BITMAP_COUNTS,
  CLUSTER_SIZE,
  formatClusterCount,
  getBitmapName,
  HALO_SIZE,
  PIN_SIZE,
  PIN_TYPE_BY_LAYER,
  PIN_TYPES,
  POSITION_SIZE,
} from "../src/map/pins.js";
import { PIN_COLORS } from "../src/theme/mapColors.js";

const require = createRequire(import.meta.url);
const ICON_PACKAGE = "@react-native-vector-icons/material-design-icons";
const GLYPHS = require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
const FONT_FILES = [
  `${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`,
  "@expo-google-fonts/open-sans/700Bold/OpenSans_700Bold.ttf",
].map((specifier) => require.resolve(specifier));
const OUTPUT_DIRECTORY = new URL("../src/assets/pins/", import.meta.url);
const SCALE_BY_SUFFIX = { "": 1, "@2x": 2, "@3x": 3 };
const RING_WIDTH = 2;

function drawHalo(size, color) {
  return `<circle r="${size / 2}" fill="${color}" opacity="0.25"/>`;
}

function drawDisc(size, color) {
  return `<circle r="${(size - RING_WIDTH) / 2}" fill="${color}" stroke="${PIN_COLORS.content}" stroke-width="${RING_WIDTH}"/>`;
}

function drawText(text, { fontFamily, fontSize, baseline }) {
  return `<text y="${baseline}" text-anchor="middle" font-family="${fontFamily}" font-size="${fontSize}" fill="${PIN_COLORS.content}">${text}</text>`;
}

function drawIcon(icon, size, centerY) {
  return drawText(String.fromCodePoint(GLYPHS[icon]), {
    fontFamily: "Material Design Icons",
    fontSize: size,
    // The font's baseline lies an eighth of the size above the bottom of a glyph.
    baseline: centerY + (size * 3) / 8,
  });
}

function drawCluster(layer, count) {
  const label = `${formatClusterCount(count)}${count < 10 ? "" : "+"}`;
  return [
    drawDisc(CLUSTER_SIZE, PIN_COLORS[layer]),
    drawIcon(PIN_TYPES[PIN_TYPE_BY_LAYER[layer]].icon, 13, -7.5),
    drawText(label, { fontFamily: "Open Sans", fontSize: 11, baseline: 10 }),
  ].join("");
}

const bitmaps = [
  ...Object.entries(PIN_TYPES).map(([name, { layer, icon }]) => ({
    name,
    content: drawDisc(PIN_SIZE, PIN_COLORS[layer]) + drawIcon(icon, 18, 0),
  })),
  ...Object.keys(PIN_TYPE_BY_LAYER).flatMap((layer) =>
    BITMAP_COUNTS.map((count) => ({
      name: getBitmapName({ layer, count }),
      content: drawCluster(layer, count),
    })),
  ),
  {
    name: "position",
    content:
      drawHalo(PIN_SIZE, PIN_COLORS.position) +
      drawDisc(POSITION_SIZE, PIN_COLORS.position),
  },
  {
    name: "selection",
    content: drawDisc(HALO_SIZE, PIN_COLORS.selection),
  },
];

// Every bitmap has the halo's size, because a marker's touch target is its whole bitmap.
function renderBitmap(content, scale) {
  const origin = -HALO_SIZE / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${HALO_SIZE} ${HALO_SIZE}">${content}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: "width", value: HALO_SIZE * scale },
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
  })
    .render()
    .asPng();
}

for (const { name, content } of bitmaps) {
  for (const [suffix, scale] of Object.entries(SCALE_BY_SUFFIX)) {
    await writeFile(
      new URL(`${name}${suffix}.png`, OUTPUT_DIRECTORY),
      renderBitmap(content, scale),
    );
  }
}
await writeFile(
  new URL("index.js", OUTPUT_DIRECTORY),
  [
    "// Written by `npm run build:pins`.",
    "export const PIN_BITMAPS = {",
    ...bitmaps.map(({ name }) => `  ${name}: require("./${name}.png"),`),
    "};\n",
  ].join("\n"),
);
console.log(`Wrote ${bitmaps.length} pins to src/assets/pins/`);
