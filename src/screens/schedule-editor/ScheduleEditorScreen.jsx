export default function ScheduleEditorScreen() {
  return null;
}
