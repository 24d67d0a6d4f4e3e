import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const UPRIGHT_OFFSETS = [32, 286];
const BAR_OFFSETS = [8, 44, 66, 88, 132, 154, 176];

function TubeGradient({ id, isVertical }) {
  return (
    <LinearGradient id={id} x2={isVertical ? '0%' : '100%'} y2={isVertical ? '100%' : '0%'}>
      <Stop offset={0} stopColor="#DDD6D0" />
      <Stop offset={0.35} stopColor="#F6F2ED" />
      <Stop offset={1} stopColor="#B5ADA6" />
    </LinearGradient>
  );
}

export default function TowelRailBody() {
  const barId = useId();
  const uprightId = useId();
  const towelId = useId();
  const housingId = useId();

  return (
    <>
      <Defs>
        <TubeGradient id={barId} isVertical />
        <TubeGradient id={uprightId} />
        <LinearGradient id={towelId} x2="0%" y2="100%">
          <Stop offset={0} stopColor="#E2A283" />
          <Stop offset={0.14} stopColor="#CC8565" />
          <Stop offset={1} stopColor="#B56E52" />
        </LinearGradient>
        <LinearGradient id={housingId} x2="30%" y2="100%">
          <Stop offset={0} stopColor="#F4EFEA" />
          <Stop offset={1} stopColor="#D9D2CC" />
        </LinearGradient>
      </Defs>
      {BAR_OFFSETS.map((y) => (
        <Rect key={y} x={40} y={y} width={254} height={11} fill={`url(#${barId})`} />
      ))}
      {UPRIGHT_OFFSETS.map((x) => (
        <Rect key={x} x={x} y={0} width={18} height={192} fill={`url(#${uprightId})`} />
      ))}
      <Rect x={74} y={46} width={84} height={104} rx={5} fill="#96573F" />
      <Rect x={69} y={40} width={85} height={98} rx={7} fill={`url(#${towelId})`} />
      <Path d="M69 114h85M69 122h85" stroke="#F3DCCB" strokeWidth={3} />
      <Rect x={175} y={29} width={153} height={140} rx={23} fill="#181515" fillOpacity={0.4} />
      <Rect x={180} y={26} width={146} height={136} rx={20} fill={`url(#${housingId})`} />
    </>
  );
}
