export function defineRosterTests(_context) {}
