const MAX_SHORT_TITLE_LENGTH = 48;

/** True when `title` takes more than about two lines as a screen's heading or a button's label. */
export function isLongTitle(title: string): boolean {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}
