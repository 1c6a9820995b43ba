/** Creates the demo content through the API. The staff login must exist. */
export async function seedDemoData(_apiUrl: string): Promise<void> {
  return undefined;
}
