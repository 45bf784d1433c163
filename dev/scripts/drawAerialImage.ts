// Draws the demo street from above. Run it after changing the town's layout.

import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { toRadians } from '@sonnensoll/core/location';
import type { Ring } from '@sonnensoll/core/roofs';
import { createRoofPolygon, listWalls } from '@sonnensoll/core/roofs';

import type { DemoBuilding } from '../server/demoTown/layout';
import {
  AERIAL_HALF_HEIGHT_M,
  AERIAL_HALF_WIDTH_M,
  DEMO_BUILDINGS,
  DEMO_TOWN,
  listRoofRings,
} from '../server/demoTown/layout';

const OUTPUT_PATH = fileURLToPath(
  new URL('../client/demo/lindenweg.jpg', import.meta.url),
);
const PIXELS_PER_M = 12;
const WIDTH_M = 2 * AERIAL_HALF_WIDTH_M;
const HEIGHT_M = 2 * AERIAL_HALF_HEIGHT_M;
const GARDEN_DEPTH_M = 36;
const SUN_AZIMUTH_DEG = 215;
const ROOF_COLORS = ['#c4704f', '#7d7a7c', '#b5603f', '#c97a55', '#8f6552'];
const LAWN_COLORS = ['#86a35c', '#7c9b56', '#90a966'];
const TREE_COLORS = ['#4a7040', '#587d43', '#3f653f'];

const HOUSES = DEMO_BUILDINGS.filter(({ isGarage }) => !isGarage);

const selectColor = (colors: string[], index: number): string =>
  colors[index % colors.length] ?? '';

const drawRectangle = (
  eastM: number,
  northM: number,
  widthM: number,
  heightM: number,
  attributes: string,
): string =>
  `<rect x="${eastM - widthM / 2}" y="${northM - heightM / 2}" width="${widthM}" height="${heightM}" ${attributes}/>`;

const drawPolygon = (ring: Ring, attributes = ''): string =>
  `<polygon points="${ring.map(([eastM, northM]) => `${eastM},${northM}`).join(' ')}" ${attributes}/>`;

const drawGarden = (
  { center: [eastM, northM] }: DemoBuilding,
  index: number,
): string =>
  drawRectangle(
    eastM + 2,
    (Math.sign(northM) * GARDEN_DEPTH_M) / 2,
    28,
    GARDEN_DEPTH_M,
    `fill="${selectColor(LAWN_COLORS, index)}" stroke="#4d6f3e" stroke-width="1.1"`,
  );

const drawDriveway = ({
  center: [eastM, northM],
  isGarage,
}: DemoBuilding): string =>
  drawRectangle(
    eastM,
    northM / 2,
    isGarage ? 4.6 : 1.4,
    Math.abs(northM),
    'fill="#c4bcae"',
  );

const drawShadow = (building: DemoBuilding): string => {
  const rings = listRoofRings(building);
  const walls = listWalls({ polygons: [{ faceId: null, rings }] });
  return [...rings, ...walls]
    .map(ring =>
      drawPolygon(
        ring.map(([eastM, northM, heightM]) => [
          eastM + 0.3 * heightM,
          northM + 0.42 * heightM,
          0,
        ]),
      ),
    )
    .join('');
};

const drawRoof = (building: DemoBuilding, index: number): string =>
  listRoofRings(building)
    .map((ring, faceIndex) => {
      const { azimuthDeg, tiltDeg } = createRoofPolygon([ring]);
      const color = tiltDeg < 15 ? '#a3a3a0' : selectColor(ROOF_COLORS, index);
      const shadeOpacity =
        0.14 * (1 - Math.cos(toRadians(azimuthDeg - SUN_AZIMUTH_DEG)));
      const patternId = `tiles-${index}-${faceIndex}`;
      return `
        <pattern id="${patternId}" width="1" height="0.5" patternUnits="userSpaceOnUse" patternTransform="rotate(${-azimuthDeg})">
          <rect width="1" height="0.14" opacity="0.13"/>
        </pattern>
        ${drawPolygon(ring, `fill="${color}"`)}
        ${drawPolygon(ring, `fill="url(#${patternId})"`)}
        ${drawPolygon(ring, `opacity="${shadeOpacity}"`)}`;
    })
    .join('');

const drawTree = (eastM: number, northM: number, index: number): string => {
  const radiusM = 1.7 + 0.4 * (index % 4);
  return `
    <g transform="translate(${eastM} ${northM}) scale(${radiusM})">
      <circle cx="0.45" cy="0.6" r="1" opacity="0.28"/>
      <circle r="1" fill="${selectColor(TREE_COLORS, index)}"/>
      <circle cx="-0.2" cy="-0.25" r="0.6" fill="#b5d178" opacity="0.25"/>
    </g>`;
};

const drawGardenTrees = (
  { center: [eastM, northM] }: DemoBuilding,
  index: number,
): string => {
  const side = Math.sign(northM);
  return [
    drawTree(eastM - 7 + (index % 3), side * (28 + (index % 4)), index),
    drawTree(eastM + 11 - (index % 2), side * (26 + (index % 3)), index + 1),
    drawTree(eastM - 8.5, side * 7.5, 4 * index),
  ].join('');
};

const { widthM: streetWidthM } = DEMO_TOWN.street;
const svg = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_M * PIXELS_PER_M}" height="${HEIGHT_M * PIXELS_PER_M}"
    viewBox="${-WIDTH_M / 2} ${-HEIGHT_M / 2} ${WIDTH_M} ${HEIGHT_M}">
    <filter id="grain">
      <feTurbulence type="fractalNoise" baseFrequency="0.35" numOctaves="5"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0.02  0 0 0 0 0  0.5 0 0 0 -0.15"/>
    </filter>
    <filter id="foliage">
      <feTurbulence type="fractalNoise" baseFrequency="0.9" numOctaves="3"/>
      <feDisplacementMap in="SourceGraphic" scale="1.3" xChannelSelector="R" yChannelSelector="G"/>
    </filter>
    <g transform="scale(1 -1)">
      ${drawRectangle(0, 0, WIDTH_M, HEIGHT_M, 'fill="#a9b070"')}
      <g filter="url(#foliage)">${HOUSES.map(drawGarden).join('')}</g>
      ${DEMO_BUILDINGS.map(drawDriveway).join('')}
      ${drawRectangle(0, 0, WIDTH_M, streetWidthM + 3, 'fill="#bdb8ae"')}
      ${drawRectangle(0, 0, WIDTH_M, streetWidthM, 'fill="#808082"')}
      <g opacity="0.32">${DEMO_BUILDINGS.map(drawShadow).join('')}</g>
      <g filter="url(#foliage)">${HOUSES.map(drawGardenTrees).join('')}</g>
      ${DEMO_BUILDINGS.map(drawRoof).join('')}
      ${drawRectangle(0, 0, WIDTH_M, HEIGHT_M, 'filter="url(#grain)"')}
    </g>
  </svg>`;

await sharp(Buffer.from(svg))
  .jpeg({ quality: 72, mozjpeg: true })
  .toFile(OUTPUT_PATH);
