import { Circle, Path } from 'react-native-svg';
import { palette } from '../../palette';

const CLOUD_PATH = 'M17 39a4 4 0 0 1 0-8a6 6 0 0 1 12-1a4.5 4.5 0 0 1 2 9Z';

const getStarPath = ([x, y, radius]) =>
  `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${
    y + radius
  }Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;

const STARS_PATH = [
  [28, 23, 4.5],
  [17, 38, 3],
  [31, 40, 2.4],
  [22, 58, 3],
  [50, 59, 2.6],
]
  .map(getStarPath)
  .join('');

const DaySky = () => (
  <>
    <Circle cx={55} cy={33} r={12} fill="#FFF4C7" opacity={0.6} />
    <Circle cx={55} cy={33} r={8} fill={palette.yellow} />
    <Path d={CLOUD_PATH} fill={palette.white} />
  </>
);

const TwilightSky = () => (
  <>
    <Circle cx={27} cy={68} r={15} fill="#FFE3A1" opacity={0.5} />
    <Circle cx={27} cy={68} r={10} fill="#FFF0B8" />
    <Path d={CLOUD_PATH} fill="#FBD0C4" />
    <Path d={getStarPath([55, 28, 4])} fill="#FFF4C7" />
  </>
);

const NightSky = () => (
  <>
    <Circle cx={55} cy={33} r={12} fill="#FFF4C7" opacity={0.14} />
    <Path d="M55 24a9 9 0 1 0 9 10a7 7 0 0 1-9-10Z" fill="#FFF4C7" />
    <Path d={STARS_PATH} fill="#FFF4C7" />
  </>
);

/** What `ArchedWindow` shows, by `timeOfDay`. `Sky` is drawn behind the hills. */
export const WINDOW_VIEWS = {
  day: {
    Sky: DaySky,
    zenithColor: '#8ECFEA',
    horizonColor: '#FDF1CD',
    farHillColor: '#A5CF98',
    nearHillColor: palette.green,
    treeColor: palette.greenShade,
  },
  twilight: {
    Sky: TwilightSky,
    zenithColor: '#7470B8',
    horizonColor: '#FFB070',
    farHillColor: '#7F8F7C',
    nearHillColor: '#55735F',
    treeColor: '#3E5A4A',
  },
  night: {
    Sky: NightSky,
    zenithColor: '#18204A',
    horizonColor: '#4A5C9E',
    farHillColor: '#35546A',
    nearHillColor: '#27434C',
    treeColor: '#1B3239',
  },
};
