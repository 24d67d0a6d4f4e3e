export default function EnvironmentEditorScreen() {
  return null;
}
