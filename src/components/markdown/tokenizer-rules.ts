import type { StateCore, StateInline, Token } from 'markdown-it';
import type { Checkbox } from './markdown-blocks';

/** `*` directly between two operands, as in `L*W` or `4"*(a+b)`, or the `**` of `10**2`. */
const OPERATOR =
  /(?<=[\p{L}\p{M}\p{N})\]%°]|\p{N}["”″'’′])\*(?=[\p{L}\p{N}\p{Sc}(]|[-.]\d)|(?<=\d)\*\*(?=\d)/uy;
/** `[1]`, unless the target or reference of a link follows it. */
const CITATION = /\[([^[\]]+)\](?![([])/y;
const CHECKBOX = /^\[[ \u00A0x]\](?:\s+|$)/i;

export interface ParserEnvironment {
  references?: Record<string, { href: string }>;
}

function matchAtPosition(pattern: RegExp, state: StateInline): RegExpExecArray | null {
  pattern.lastIndex = state.pos;
  return pattern.exec(state.src);
}

/** Reads the asterisks of a formula as text, which Markdown would remove as emphasis. */
export function tokenizeOperator(state: StateInline, isSilent: boolean): boolean {
  const operator = matchAtPosition(OPERATOR, state)?.[0];
  if (!operator) return false;
  if (!isSilent) state.pending += operator;
  state.pos += operator.length;
  return true;
}

/** Links `[1]` to the address on its source line, and keeps its brackets. */
export function tokenizeCitation(state: StateInline, isSilent: boolean): boolean {
  const [citation, label = ''] = matchAtPosition(CITATION, state) ?? [];
  if (!citation || isSilent) return false;
  const { references } = state.env as ParserEnvironment;
  const reference = references?.[state.md.utils.normalizeReference(label)];
  if (!reference) return false;
  state.push('link_open', 'a', 1).attrSet('href', reference.href);
  state.push('text', '', 0).content = citation;
  state.push('link_close', 'a', -1);
  state.pos += citation.length;
  return true;
}

/** Moves the `[ ]` or `[x]` that starts a list item from its text to the item's token. */
export function tokenizeCheckboxes({ tokens }: StateCore): void {
  let checkboxCount = 0;
  tokens.forEach((token, index) => {
    if (token.type !== 'list_item_open' || tokens[index + 1]?.type !== 'paragraph_open') return;
    const inlineToken = tokens[index + 2];
    const match = inlineToken && CHECKBOX.exec(inlineToken.content);
    if (!match) return;
    inlineToken.content = inlineToken.content.slice(match[0].length);
    token.meta = { index: checkboxCount++, isChecked: /x/i.test(match[0]) } satisfies Checkbox;
  });
}

export function getCheckbox(itemToken: Token): Checkbox | undefined {
  return (itemToken.meta as Checkbox | null) ?? undefined;
}
