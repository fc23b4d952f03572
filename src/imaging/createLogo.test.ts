import {
  COLORS,
  createPng,
  decodeImage,
  getQuadrantColorNames,
} from '../../test/images';
import { createLogo } from './createLogo';

it('fits a transparent logo within 600 px on white', async () => {
  const logo = createLogo(
    await createPng({
      width: 1200,
      height: 400,
      background: COLORS.transparent,
      blocks: [{ x: 0, y: 0, width: 600, height: 200, fill: COLORS.blue }],
    }),
  );
  expect(logo).toMatchObject({ width: 600, height: 200 });
  expect(getQuadrantColorNames(await decodeImage(logo.bytes))).toEqual([
    'blue',
    'white',
    'white',
    'white',
  ]);
});
