export function defineCourseEditingTests(_context) {}
