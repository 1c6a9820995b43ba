/** Every key and value in the key-value storage of a fake device, as text. */
export async function readStoredText({ keyValueStorage }) {
  return JSON.stringify(await keyValueStorage.multiGet(await keyValueStorage.getAllKeys()));
}
