export function FakeLinkHost(): null {
  return null;
}
