export function AdminNavigator() {
  return null;
}
