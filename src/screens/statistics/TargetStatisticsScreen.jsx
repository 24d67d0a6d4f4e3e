export default function TargetStatisticsScreen() {
  return null;
}
