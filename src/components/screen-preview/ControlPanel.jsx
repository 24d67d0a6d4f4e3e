import { Circle, G, Path, Rect } from 'react-native-svg';

export const SCREEN_SIZE = { width: 114, height: 78 };

const BEZEL_WIDTH = 5;

/** The bezel and keys that all models share. `left` and `top` locate the screen in the drawing. */
export default function ControlPanel({ left, top }) {
  return (
    <G transform={`translate(${left} ${top})`}>
      <Rect
        x={-BEZEL_WIDTH}
        y={-BEZEL_WIDTH}
        width={SCREEN_SIZE.width + 2 * BEZEL_WIDTH}
        height={SCREEN_SIZE.height + 2 * BEZEL_WIDTH}
        rx={13}
        fill="#181515"
      />
      <G fill="none" stroke="#7B726D" strokeWidth={2.5} strokeLinecap="round">
        <Path d="M17 100h12M85 100h12M91 94v12" />
        <Circle cx={57} cy={100} r={5.5} />
      </G>
    </G>
  );
}
