export default function DeviceListScreen() {
  return null;
}
