import { landscapePalettes } from '../../theme/landscapePalettes';
import { buildLandscape } from './buildLandscape';

const UUID = '019bc0de-1234-7abc-8def-3f9a61c07b52';

test('an id always gives the same landscape', () => {
  expect(buildLandscape(UUID)).toEqual(buildLandscape(UUID));
});

test('ids with the same timestamp use every palette', () => {
  const palettes = Array.from({ length: 100 }, (_, index) => {
    const suffix = (index * 0x9e3779b97f).toString(16).padStart(12, '0');
    return buildLandscape(UUID.slice(0, -12) + suffix).palette;
  });

  expect(new Set(palettes)).toEqual(new Set(landscapePalettes));
});
