export function ExpoPdfHost(): null {
  return null;
}
