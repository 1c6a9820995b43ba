/** Fails a test whose form saved an upload's key in a draft without declaring it in `fileKeys`. */
export async function expectDeclaredUploads({ getAllKeys, multiGet }) {
  const keys = await getAllKeys();
  const uploadKeys = keys.flatMap((key) => key.match(/\/uploads\/(.+)/)?.[1] ?? []);

  for (const [key, text] of await multiGet(keys.filter((key) => key.includes('/drafts/')))) {
    const { fileKeys } = JSON.parse(text).value;
    // A draft of version 1 has no `fileKeys` until it is read.
    if (!fileKeys) continue;
    const fileKey = uploadKeys.find((id) => text.includes(id) && !fileKeys.includes(id));
    if (fileKey) throw new Error(`draft ${key} names upload ${fileKey}: pass listFileKeys`);
  }
}
