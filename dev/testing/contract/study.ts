export function defineStudyTests(_context) {}
