import { clamp } from 'react-native-reanimated';

const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` translate the center of the scaled content from the center of the viewport. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` in place. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX + (transform.x - focalX) * appliedFactor,
    y: focalY + (transform.y - focalY) * appliedFactor,
  };
}

/** Limits the translation so that content of `aspectRatio`, fitted to `viewport`, stays in view. */
export function clampTranslation(
  { scale, x, y }: ZoomTransform,
  aspectRatio: number,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const contentWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (contentWidth - viewport.width) / 2);
  const maxY = Math.max(0, (contentWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
