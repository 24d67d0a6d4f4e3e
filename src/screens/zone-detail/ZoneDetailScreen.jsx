export default function ZoneDetailScreen() {
  return null;
}
