import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const FIN_OFFSETS = [30, 67, 104, 141];
const VENTS = FIN_OFFSETS.map((x) => `M${x + 10} 36h13m-13 7h13m-13 7h13`).join('');

export default function RadiatorBody() {
  const finId = useId();
  const housingId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={finId}>
          <Stop offset={0} stopColor="#D9D2CC" />
          <Stop offset={0.4} stopColor="#F4EFEA" />
          <Stop offset={1} stopColor="#C8C0B9" />
        </LinearGradient>
        <LinearGradient id={housingId}>
          <Stop offset={0} stopColor="#DDD6D0" />
          <Stop offset={0.12} stopColor="#F1ECE7" />
          <Stop offset={0.88} stopColor="#E6E0DA" />
          <Stop offset={1} stopColor="#CFC7C0" />
        </LinearGradient>
      </Defs>
      <Rect x={44} y={58} width={150} height={16} fill="#8F8781" />
      {FIN_OFFSETS.map((x) => (
        <Rect key={x} x={x} y={22} width={33} height={190} rx={11} fill={`url(#${finId})`} />
      ))}
      <Path d={VENTS} stroke="#B4ABA4" strokeWidth={2} strokeLinecap="round" />
      <Rect x={178} y={22} width={148} height={190} rx={16} fill={`url(#${housingId})`} />
    </>
  );
}
