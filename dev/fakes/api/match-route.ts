/**
 * Returns the path parameters when `request` matches `pattern`, such as `GET /courses/{id}`, and
 * otherwise null. The pattern `*` matches every request.
 */
export function matchRoute(
  pattern: string,
  { method, path }: { method: string; path: string },
): Record<string, string> | null {
  if (pattern === '*') return {};
  const expression = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(`${method} ${path}`);
  return match && { ...match.groups };
}
