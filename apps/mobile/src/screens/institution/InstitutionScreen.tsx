export function InstitutionScreen(): null {
  return null;
}
