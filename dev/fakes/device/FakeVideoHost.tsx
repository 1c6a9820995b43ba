export function FakeVideoHost(): null {
  return null;
}
