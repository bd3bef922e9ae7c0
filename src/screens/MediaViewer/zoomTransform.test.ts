import { clampTranslation, IDENTITY_TRANSFORM, scaleAroundPoint } from './zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test('zooming keeps the content under the focal point in place', () => {
  const transform = scaleAroundPoint(IDENTITY_TRANSFORM, 2, { x: 300, y: 350 }, VIEWPORT);

  expect(transform).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.2, 1],
  [40, 5],
])('a factor of %d stops at a scale of %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(IDENTITY_TRANSFORM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test("panning stops at the photo's edges", () => {
  const transform = clampTranslation({ scale: 2, x: 900, y: 900 }, 4 / 3, VIEWPORT);

  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});
