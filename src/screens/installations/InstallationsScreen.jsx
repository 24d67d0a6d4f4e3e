export default function InstallationsScreen() {
  return null;
}
