import { landscapePalettes, type LandscapePalette } from '../../theme/landscapePalettes';

export const LANDSCAPE_WIDTH = 360;
export const LANDSCAPE_HEIGHT = 136;

const RIDGE_SAMPLE_SPACING = 4;
const STAR_COUNT = 26;
const TREE_OFFSETS_X = [-15, 0, 13, 38];
const BIRD_OFFSETS = [
  { x: 0, y: 0 },
  { x: 17, y: 8 },
  { x: 30, y: -4 },
];

interface Point {
  x: number;
  y: number;
}

export interface Landscape {
  palette: LandscapePalette;
  sun: Point;
  stars: (Point & { radius: number })[];
  birdsPath: string;
  /** In the order of `palette.ridges`. */
  ridgePaths: string[];
  treesPath: string;
}

/** Returns the next number of a sequence, from `min` up to but excluding `max`. */
type Random = (min: number, max: number) => number;

/** Returns a ridge's y coordinate at `x`. */
type Ridge = (x: number) => number;

/** A Park-Miller generator. Its seed is the end of `uuid`, because the start is a timestamp. */
function createRandom(uuid: string): Random {
  const modulus = 2 ** 31 - 1;
  let state = (parseInt(uuid.slice(-12), 16) % (modulus - 1)) + 1;
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

function createRidge(getRandom: Random, baseY: number, amplitude: number): Ridge {
  const frequency = (2 * Math.PI) / getRandom(210, 320);
  const phase = getRandom(0, 2 * Math.PI);
  return x => {
    const angle = x * frequency + phase;
    return baseY + amplitude * (Math.sin(angle) + 0.3 * Math.sin(1.9 * angle + phase));
  };
}

function formatRidgePath(getY: Ridge): string {
  const points = Array.from({ length: LANDSCAPE_WIDTH / RIDGE_SAMPLE_SPACING + 1 }, (_, index) => {
    const x = index * RIDGE_SAMPLE_SPACING;
    return `${x} ${getY(x).toFixed(2)}`;
  });
  return `M${points.join('L')}V${LANDSCAPE_HEIGHT}H0Z`;
}

/** Three overlapping triangles. The lowest sinks into the ground, so no gap shows on a slope. */
function formatTreePath({ x, y }: Point, height: number): string {
  const tiers = [0, 1, 2].map(index => {
    const top = y - height + index * 0.24 * height;
    const halfWidth = (0.15 + index * 0.06) * height;
    const tierHeight = (0.42 + index * 0.1) * height;
    return `M${x} ${top}l${halfWidth} ${tierHeight}h${-2 * halfWidth}Z`;
  });
  return tiers.join('');
}

function formatBirdsPath(origin: Point): string {
  return BIRD_OFFSETS.map(({ x, y }) => `M${origin.x + x} ${origin.y + y}q3 -2 5 2q2 -4 5 -2`).join(
    '',
  );
}

/** Returns the same landscape for a `uuid` on every device. */
export function buildLandscape(uuid: string): Landscape {
  const getRandom = createRandom(uuid);
  const palette = landscapePalettes[Math.floor(getRandom(0, landscapePalettes.length))];
  const nearRidge = createRidge(getRandom, 120, 7);
  const ridges = [createRidge(getRandom, 82, 11), createRidge(getRandom, 99, 11), nearRidge];
  // A square crop keeps the sun.
  const sun = { x: getRandom(138, 222), y: getRandom(52, 60) };
  // The trees stand on the wider side of the sun, and the birds fly on the other.
  const isSunOnLeft = sun.x < LANDSCAPE_WIDTH / 2;
  const treesX = isSunOnLeft ? getRandom(250, 280) : getRandom(55, 85);
  const birdsOrigin = { x: isSunOnLeft ? 50 : 270, y: getRandom(44, 52) };
  const trees = TREE_OFFSETS_X.map(offsetX => {
    const x = treesX + offsetX;
    return formatTreePath({ x, y: nearRidge(x) }, getRandom(15, 28));
  });
  const stars = Array.from({ length: palette.isNight ? STAR_COUNT : 0 }, () => ({
    x: getRandom(0, LANDSCAPE_WIDTH),
    y: getRandom(4, 70),
    radius: getRandom(0.4, 1.2),
  }));
  return {
    palette,
    sun,
    stars,
    birdsPath: palette.isNight ? '' : formatBirdsPath(birdsOrigin),
    ridgePaths: ridges.map(formatRidgePath),
    treesPath: trees.join(''),
  };
}
