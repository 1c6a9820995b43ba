interface Sequenced {
  sequence: number;
}

/** Queues order their entries by a counter, because the phone's clock can move backwards. */
export function getNextSequence(entries: Sequenced[]): number {
  return entries.reduce((maximum, entry) => Math.max(maximum, entry.sequence), 0) + 1;
}

export function sortBySequence<Entry extends Sequenced>(entries: Entry[]): Entry[] {
  return [...entries].sort((first, second) => first.sequence - second.sequence);
}
