export default function WarrantyFormScreen() {
  return null;
}
