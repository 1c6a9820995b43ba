export function ExpoVideoHost(): null {
  return null;
}
