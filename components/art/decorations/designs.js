import { G } from 'react-native-svg';
import { Translated } from '../shapes';
import {
  Cactus,
  Candle,
  GoldenPlunger,
  Magazines,
  Radio,
} from './floorDecorations';
import { Bunting, DiscoBall, FairyLights } from './hangingDecorations';

const createFloorDesign = (Drawing, x, y, viewBox) => ({
  InRoom: () => (
    <Translated x={x} y={y} scale={0.9}>
      <Drawing />
    </Translated>
  ),
  Thumbnail: Drawing,
  viewBox,
});

const FAIRY_LIGHT_OFFSETS_X = [-44, 10, 343, 394];
const FAIRY_LIGHT_BOTTOM = 236;
const BUNTING_OFFSETS_X = [-118, -1, 116, 233, 350];

/**
 * `InRoom` draws a decoration in its own slot, in scene units, and `Thumbnail`
 * draws it in `viewBox`. Later entries are drawn over earlier ones.
 */
export const DECORATION_DESIGNS = {
  bunting: {
    InRoom: ({ ceilingY, wallTop }) => {
      const scale = Math.min(1, 0.45 + (wallTop - ceilingY) / 60);
      return BUNTING_OFFSETS_X.map(x => (
        <Translated key={x} x={x} y={ceilingY} scale={scale}>
          <Bunting
            width={117 / scale}
            sag={(wallTop - ceilingY) * 0.35}
            count={Math.round(6 / scale)}
          />
        </Translated>
      ));
    },
    Thumbnail: () => (
      <G>
        <Bunting width={60} sag={8} count={3} />
        <G transform="translate(-6 28)">
          <Bunting width={72} sag={8} count={4} />
        </G>
      </G>
    ),
    viewBox: '-10 -14 80 80',
  },
  fairyLights: {
    InRoom: ({ ceilingY }) =>
      FAIRY_LIGHT_OFFSETS_X.map(x => (
        <Translated key={x} x={x} y={ceilingY}>
          <FairyLights length={FAIRY_LIGHT_BOTTOM - ceilingY} />
        </Translated>
      )),
    Thumbnail: () => (
      <G>
        <FairyLights length={36} />
        <Translated x={24} y={0}>
          <FairyLights length={54} />
        </Translated>
        <Translated x={48} y={0}>
          <FairyLights length={36} />
        </Translated>
      </G>
    ),
    viewBox: '-16 -5 80 80',
  },
  discoBall: {
    InRoom: ({ ceilingY, wallTop }) => (
      <G transform={`translate(216 ${wallTop + 50})`}>
        <DiscoBall cordLength={wallTop + 50 - ceilingY} />
      </G>
    ),
    Thumbnail: () => <DiscoBall cordLength={25} />,
    viewBox: '-24 -27 48 48',
  },
  radio: createFloorDesign(Radio, 33, 395, '-28 -47 56 56'),
  cactus: createFloorDesign(Cactus, 69, 396, '-31 -55 62 62'),
  candle: createFloorDesign(Candle, 97, 397, '-26 -46 52 52'),
  magazines: createFloorDesign(Magazines, 253, 397, '-26 -44 52 52'),
  goldenPlunger: createFloorDesign(GoldenPlunger, 332, 385, '-33 -60 66 66'),
};
