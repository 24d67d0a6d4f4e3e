export default function PendingCommandsScreen() {
  return null;
}
