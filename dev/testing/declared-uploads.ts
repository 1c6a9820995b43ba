/** Logs an error, which fails the test, when a draft names an upload that its `fileKeys` omit. */
export function reportUndeclaredUploads(keyValueStorage) {
  const { setItem } = keyValueStorage;
  const uploadKeys = [];

  keyValueStorage.setItem = (key, text) => {
    if (key.includes('/uploads/')) uploadKeys.push(key.split('/').at(-1));
    // A draft of version 1 has no `fileKeys` until it is read.
    const { values, fileKeys } = key.includes('/drafts/') ? JSON.parse(text).value : {};
    const isUndeclared = (id) => JSON.stringify(values).includes(id) && !fileKeys.includes(id);
    const fileKey = fileKeys && uploadKeys.find(isUndeclared);
    if (fileKey) console.error(`draft ${key} names upload ${fileKey}: pass listFileKeys`);
    return setItem(key, text);
  };
}
