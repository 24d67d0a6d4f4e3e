import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export default function ThermostatBody() {
  const faceId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={faceId} x2="40%" y2="100%">
          <Stop offset={0} stopColor="#F8F4EF" />
          <Stop offset={1} stopColor="#DDD6D0" />
        </LinearGradient>
      </Defs>
      <Rect x={98} y={22} width={166} height={156} rx={38} fill="#181515" fillOpacity={0.3} />
      <Rect x={98} y={16} width={162} height={155} rx={36} fill="#BDB5AE" />
      <Rect x={100} y={16} width={158} height={151} rx={34} fill={`url(#${faceId})`} />
      <Path
        d="M161 157h.1m9 0h.1m9 0h.1m9 0h.1m9 0h.1"
        stroke="#ABA29B"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}
