export function AdminShortcuts(): null {
  return null;
}
