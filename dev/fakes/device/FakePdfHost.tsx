export function FakePdfHost(): null {
  return null;
}
