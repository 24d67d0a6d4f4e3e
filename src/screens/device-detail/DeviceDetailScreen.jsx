export default function DeviceDetailScreen() {
  return null;
}
