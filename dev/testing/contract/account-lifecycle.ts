export function defineAccountLifecycleTests(_context) {}
