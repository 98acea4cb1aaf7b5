import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {BEER_COLORS, HEAD_COLORS} from '../theme/beerColors';
import {useColors} from '../theme/useColors';

interface GlassProps {
  height: number;
  /** A value of the color scale. Undefined draws an empty glass. */
  colorValue?: number;
  /** A value of the head color scale. Undefined picks one that suits the beer. */
  headColorValue?: number;
}

const OUTLINE_PATH =
  'M3 1H37C38.5 16 35 26 33 36C32 42 31.6 49 31.4 55Q31.3 59 27.5 59H12.5Q8.7 59 8.6 55C8.4 49 8 42 7 36C5 26 1.5 16 3 1Z';
const HEAD_PATH = 'M3 1H37Q37.6 6.5 37.25 12H2.75Q2.4 6.5 3 1Z';
const HIGHLIGHT_PATH = 'M9 17C10 26 13 36 13.5 51';
const FIRST_BROWN_COLOR_VALUE = 7;

export const Glass = memo(function Glass({height, colorValue, headColorValue}: GlassProps): ReactElement {
  const {outline} = useColors();
  const beerColor = colorValue === undefined ? undefined : BEER_COLORS[colorValue];
  const defaultHeadColorValue = (colorValue ?? 0) < FIRST_BROWN_COLOR_VALUE ? 1 : 3;
  return (
    <Svg width={(height * 2) / 3} height={height} viewBox="0 0 40 60" aria-hidden>
      {beerColor !== undefined && (
        <>
          <Path d={OUTLINE_PATH} fill={beerColor} />
          <Path d={HEAD_PATH} fill={HEAD_COLORS[headColorValue ?? defaultHeadColorValue]} />
          <Path
            d={HIGHLIGHT_PATH}
            fill="none"
            stroke="#FFFFFF"
            strokeOpacity={0.4}
            strokeWidth={2.6}
            strokeLinecap="round"
          />
        </>
      )}
      <Path
        d={OUTLINE_PATH}
        fill="none"
        stroke={outline}
        strokeOpacity={0.8}
        strokeWidth={54 / height}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
