export function defineProjectTests(_context) {}
