import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const VIEW_BOX_WIDTH = 64;
const VIEW_BOX_HEIGHT = 58;
const BODY_COLOR = '#EDE7E2';
const SHADED_BODY_COLOR = '#D5CEC8';
const KEY_COLOR = '#9B928C';
const DEFAULT_SCREEN_COLOR = '#4FC3F7';

const DRAWINGS = {
  radiator: { Drawing: Radiator, width: 64 },
  towel_rail: { Drawing: TowelRail, width: 48 },
  thermostat_ct: { Drawing: WallThermostat, width: 48 },
};

/** `size` is the width of the box. Narrower models are at its left edge unless `centered`. */
export default function ProductIllustration({
  model,
  screenColor = DEFAULT_SCREEN_COLOR,
  size = VIEW_BOX_WIDTH,
  centered = false,
}) {
  const { Drawing, width } = DRAWINGS[model];
  const viewBoxLeft = centered ? (width - VIEW_BOX_WIDTH) / 2 : 0;

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={(size * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`${viewBoxLeft} 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Drawing screenColor={screenColor} />
      </Svg>
    </View>
  );
}

function Radiator({ screenColor }) {
  return (
    <G>
      {[2, 11.5, 21, 30.5, 40].map((x) => (
        <Rect key={x} x={x} y={8} width={8} height={42} rx={3} fill={BODY_COLOR} />
      ))}
      <Rect x={49.5} y={8} width={13} height={42} rx={3} fill={SHADED_BODY_COLOR} />
      <Display x={52} y={12} width={8} height={9} rx={1.5} fill={screenColor} />
    </G>
  );
}

function TowelRail({ screenColor }) {
  return (
    <G>
      <Path d="M6 3v52M38 3v44" stroke={SHADED_BODY_COLOR} strokeWidth={4} strokeLinecap="round" />
      <Path d="M6 9h32M6 16h32M6 27h32M6 34h32M6 41h32" stroke={BODY_COLOR} strokeWidth={3.5} />
      <Rect x={31} y={44} width={14} height={13} rx={3} fill={SHADED_BODY_COLOR} />
      <Display x={34} y={47} width={8} height={6} rx={1.5} fill={screenColor} />
    </G>
  );
}

function WallThermostat({ screenColor }) {
  return (
    <G>
      <Rect x={2} y={7} width={44} height={44} rx={12} fill={BODY_COLOR} />
      <Display x={10} y={15} width={28} height={19} rx={4} fill={screenColor} />
      <Path
        d="M15 42h.1M24 42h.1M33 42h.1"
        stroke={KEY_COLOR}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}

/** The outline keeps a white screen visible on the white body. */
function Display(rectProps) {
  return <Rect stroke={KEY_COLOR} strokeWidth={0.8} {...rectProps} />;
}
