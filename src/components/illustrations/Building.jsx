import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const UNLIT_COLOR = '#3B4658';
const GLOW_MARGIN = 4;

// Windows light up in array order.
const HOME_WINDOWS = [
  { x: 136, y: 208, width: 20, height: 38 },
  { x: 159, y: 208, width: 20, height: 38 },
  { x: 167, y: 167, width: 22, height: 22 },
  { x: 248, y: 214, width: 18, height: 26 },
  { x: 270, y: 214, width: 18, height: 26 },
];

// Indexes into a grid of 6 columns, of which the annex has the last two on the lower two rows.
const BUSINESS_WINDOWS = [
  8, 18, 1, 15, 22, 6, 20, 16, 2, 13, 23, 9, 0, 14, 21, 7, 17, 3, 12, 19,
].map((cellIndex) => {
  const columnIndex = cellIndex % 6;
  const rowIndex = Math.floor(cellIndex / 6);
  return {
    x: [140, 164, 188, 212, 251, 275][columnIndex],
    y: 154 + 26 * rowIndex,
    width: 15,
    height: 16,
  };
});

const BUILDINGS = {
  home: { Walls: HomeWalls, windows: HOME_WINDOWS },
  business: { Walls: BusinessWalls, windows: BUSINESS_WINDOWS },
};

/** The building of DuskScene, in its coordinates. Any `litFraction` above 0 lights a window. */
export default function Building({ type, litFraction }) {
  const lightId = useId();
  const { Walls, windows } = BUILDINGS[type];
  const litCount = Math.ceil(litFraction * windows.length);

  return (
    <G>
      <Defs>
        <LinearGradient id={lightId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#FFDCA3" />
          <Stop offset={1} stopColor="#FF9F4A" />
        </LinearGradient>
      </Defs>
      <Walls />
      {windows.map((bounds, index) =>
        index < litCount ? (
          <LitWindow key={index} fill={`url(#${lightId})`} {...bounds} />
        ) : (
          <Rect key={index} rx={2} fill={UNLIT_COLOR} {...bounds} />
        ),
      )}
    </G>
  );
}

function LitWindow({ x, y, width, height, fill }) {
  return (
    <G testID="lit-window">
      <Rect
        x={x - GLOW_MARGIN}
        y={y - GLOW_MARGIN}
        width={width + 2 * GLOW_MARGIN}
        height={height + 2 * GLOW_MARGIN}
        rx={6}
        fill="#FFB267"
        fillOpacity={0.14}
      />
      <Rect x={x} y={y} width={width} height={height} rx={2} fill={fill} />
    </G>
  );
}

function HomeWalls() {
  return (
    <G>
      <Rect x={206} y={132} width={13} height={34} fill="#1D1B22" />
      <Path d="M120 262v-78l58-48 58 48v78z" fill="#2B2731" />
      <Path d="M236 262v-62h64v62z" fill="#232029" />
      <Roof path="M110 190l68-57 68 57M236 199h72" thickness={7} />
      <Rect x={198} y={212} width={22} height={50} rx={2} fill={UNLIT_COLOR} />
    </G>
  );
}

function BusinessWalls() {
  return (
    <G>
      <Rect x={128} y={142} width={112} height={120} fill="#2B2731" />
      <Rect x={240} y={186} width={62} height={76} fill="#232029" />
      <Roof path="M124 141h120M240 185h66" thickness={6} />
    </G>
  );
}

function Roof({ path, thickness }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke="#17151B"
      strokeWidth={thickness}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
