export function ApplicationList(): null {
  return null;
}
