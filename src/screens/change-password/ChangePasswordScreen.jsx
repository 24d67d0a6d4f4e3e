export default function ChangePasswordScreen() {
  return null;
}
