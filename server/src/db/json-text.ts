const COMMA = Buffer.from(',');

/** The JSON encoding of a `Value`. A responder sends it without parsing it. */
export class JsonText<Value> {
  /** Exists only for the type checker. */
  declare readonly encodedValue: Value;
  /** The UTF-8 bytes stay in separate chunks, so that composing a response copies none. */
  readonly chunks: Buffer[];

  constructor(chunks: Buffer[]) {
    this.chunks = chunks;
  }

  toBuffer(): Buffer {
    const [firstChunk, secondChunk] = this.chunks;
    return firstChunk && !secondChunk ? firstChunk : Buffer.concat(this.chunks);
  }
}

export function encodeJson<Value>(value: Value): JsonText<Value> {
  return new JsonText([Buffer.from(JSON.stringify(value))]);
}

export function joinJsonArray<Element>(elements: JsonText<Element>[]): JsonText<Element[]> {
  const chunks: Buffer[] = [];
  for (const element of elements) chunks.push(COMMA, ...element.chunks);
  return new JsonText([Buffer.from('['), ...chunks.slice(1), Buffer.from(']')]);
}

/** `object` must already have a field. */
export function addJsonField<Fields extends object, Name extends string, Value>(
  object: JsonText<Fields>,
  name: Name,
  value: JsonText<Value>,
): JsonText<Fields & Record<Name, Value>> {
  const braceAndName = Buffer.from(`{${JSON.stringify(name)}:`);
  const afterBrace = object.chunks.map((chunk, index) => (index === 0 ? chunk.subarray(1) : chunk));
  return new JsonText([braceAndName, ...value.chunks, COMMA, ...afterBrace]);
}
