export default function InstallationFormScreen() {
  return null;
}
