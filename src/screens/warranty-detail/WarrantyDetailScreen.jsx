export default function WarrantyDetailScreen() {
  return null;
}
