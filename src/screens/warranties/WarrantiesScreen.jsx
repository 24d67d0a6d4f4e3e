export default function WarrantiesScreen() {
  return null;
}
