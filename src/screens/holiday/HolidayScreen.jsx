export default function HolidayScreen() {
  return null;
}
