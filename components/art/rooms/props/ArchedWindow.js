import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { palette } from '../../palette';
import { Line } from '../../shapes';
import { WINDOW_VIEWS } from './windowViews';

const GLASS_PATH = 'M8 86V40a32 32 0 0 1 64 0v46Z';

/** The origin is the top left corner. It is 80 wide and 98 high. */
export const ArchedWindow = ({ x, y, scale, timeOfDay }) => {
  const { Sky, ...view } = WINDOW_VIEWS[timeOfDay];
  const gradientId = useId();
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      strokeWidth={2.4 / scale}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={view.zenithColor} />
          <Stop offset="1" stopColor={view.horizonColor} />
        </LinearGradient>
      </Defs>
      <Path d="M1 90V40a39 39 0 0 1 78 0v50Z" fill={palette.paper} />
      <G stroke="none">
        <Path d={GLASS_PATH} fill={`url(#${gradientId})`} />
        <Sky />
        <Path d="M26 86q20-26 46-20v20Z" fill={view.farHillColor} />
        <Path d="M8 70q24-10 50 16H8Z" fill={view.nearHillColor} />
        <Path d="M61 56c9 8 7 16 0 16s-9-8 0-16Z" fill={view.treeColor} />
      </G>
      <Line d="M40 9v76M9 49h62" color={palette.paper} width={4} />
      <Path d={GLASS_PATH} strokeWidth={1.6 / scale} />
      <Rect x={-5} y={88} width={90} height={9} rx={4} fill={palette.paper} />
    </G>
  );
};
