/** The JSON encoding of a `Value`. A responder sends it without parsing it. */
export class JsonText<Value> {
  /** Exists only for the type checker. */
  declare readonly encodedValue: Value;
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}
