import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme.js';
import Building from './Building.jsx';

// The scene is wider than any screen and is cropped at both sides of the building, at x = 195.
const SCENE_LEFT = -705;
const SCENE_WIDTH = 1800;
const SCENE_BOTTOM = 264;
const MIN_SCENE_HEIGHT = 158;

const FAR_HILLS =
  'M-705 212Q-600 184-510 210T-330 210T-150 214Q-50 252 0 218q50-34 110-10t140-4 140 4' +
  'T540 212T720 210T900 210T1095 210V270H-705z';
const NEAR_HILLS =
  'M-705 236Q-550 220-400 238T-190 240Q-140 232-90 244T0 244q90-28 190-8t200-6' +
  'T620 232T850 236T1095 236V270H-705z';
const TREES =
  'M84 184c12 27.3 14 62.4 3 78h-6c-11-15.6-9-50.7 3-78' +
  'M62 210c12 18.2 14 41.6 3 52h-6c-11-10.4-9-33.8 3-52' +
  'M330 198c12 22.4 14 51.2 3 64h-6c-11-12.8-9-41.6 3-64';
const GROUND = 'M-705 262H0q195-8 390 0H1095V270H-705z';

/** One dot per star. The multipliers are primes, which scatter the dots without a random source. */
function createStarPath(startIndex, starCount) {
  return Array.from({ length: starCount }, (_, offset) => {
    const index = startIndex + offset;
    const x = SCENE_LEFT + ((index * 683) % SCENE_WIDTH);
    const y = 160 - ((index * index * 83) % 293);
    return `M${x} ${y}h.1`;
  }).join('');
}

const LARGE_STARS = createStarPath(0, 40);
const SMALL_STARS = createStarPath(40, 90);

/**
 * A home or a business at dusk, as wide as its parent. `litFraction`, from 0 to 1, is the share of
 * lit windows. `groundColor` is the colour of the surface below the scene.
 */
export default function DuskScene({
  type = 'home',
  litFraction = 0,
  height,
  groundColor = colors.background,
}) {
  const skyId = useId();
  const sceneHeight = Math.max(height, MIN_SCENE_HEIGHT);
  const sceneTop = SCENE_BOTTOM - sceneHeight;

  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${SCENE_LEFT} ${sceneTop} ${SCENE_WIDTH} ${sceneHeight}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={skyId} gradientUnits="userSpaceOnUse" x1={0} y1={-40} x2={0} y2={240}>
            <Stop offset={0} stopColor="#10283B" />
            <Stop offset={0.55} stopColor="#2D4D68" />
            <Stop offset={0.82} stopColor="#946A6C" />
            <Stop offset={1} stopColor="#F0A468" />
          </LinearGradient>
        </Defs>
        <Rect
          x={SCENE_LEFT}
          y={sceneTop}
          width={SCENE_WIDTH}
          height={sceneHeight - 4}
          fill={`url(#${skyId})`}
        />
        <Path d={LARGE_STARS} stroke="#FFFFFF80" strokeWidth={2.2} strokeLinecap="round" />
        <Path d={SMALL_STARS} stroke="#FFFFFF80" strokeWidth={1.4} strokeLinecap="round" />
        <Path d={FAR_HILLS} fill="#4A4256" fillOpacity={0.85} />
        <Path d={NEAR_HILLS} fill="#322D3A" />
        <Path d={TREES} fill="#1B2026" />
        <Building type={type} litFraction={litFraction} />
        <Path d={GROUND} fill={groundColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch', overflow: 'hidden' },
});
