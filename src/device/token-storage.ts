/** One value in the platform's encrypted storage. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
}
