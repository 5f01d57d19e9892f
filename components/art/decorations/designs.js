import { G } from 'react-native-svg';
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
    <G transform={`translate(${x} ${y})`}>
      <Drawing />
    </G>
  ),
  Thumbnail: Drawing,
  viewBox,
});

const FAIRY_LIGHT_OFFSETS_X = [-90, -2, 86, 174, 262, 350];
const BUNTING_OFFSETS_X = [-150, -4];

/**
 * `InRoom` draws a decoration in its own slot, in scene units, and `Thumbnail`
 * draws it in `viewBox`. Later entries are drawn over earlier ones.
 */
export const DECORATION_DESIGNS = {
  bunting: {
    InRoom: ({ ceilingY, wallTop }) =>
      BUNTING_OFFSETS_X.map(x => (
        <G key={x} transform={`translate(${x} ${ceilingY})`}>
          <Bunting
            width={146}
            sag={14 + (wallTop - ceilingY) * 0.3}
            count={8}
          />
        </G>
      )),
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
    InRoom: ({ ceilingY, wallTop }) =>
      FAIRY_LIGHT_OFFSETS_X.map(x => (
        <G key={x} transform={`translate(${x} ${ceilingY})`}>
          <FairyLights width={88} sag={(wallTop - ceilingY) * 0.3} count={5} />
        </G>
      )),
    Thumbnail: () => (
      <G>
        <FairyLights width={52} sag={9} count={4} />
        <G transform="translate(4 21)">
          <FairyLights width={44} sag={9} count={3} />
        </G>
      </G>
    ),
    viewBox: '-4 -9 60 60',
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
  radio: createFloorDesign(Radio, 32, 393, '-28 -47 56 56'),
  cactus: createFloorDesign(Cactus, 73, 388, '-31 -55 62 62'),
  candle: createFloorDesign(Candle, 100, 395, '-26 -46 52 52'),
  magazines: createFloorDesign(Magazines, 250, 395, '-26 -44 52 52'),
  goldenPlunger: createFloorDesign(GoldenPlunger, 334, 380, '-33 -60 66 66'),
};
