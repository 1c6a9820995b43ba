import { createStore } from 'zustand/vanilla';

/** What outlives a process. It is in memory, because the fake device's files are too slow here. */
export function createDisk() {
  return { rows: new Map(), files: new Map(), tokens: null, writtenValues: [] };
}

/** The dependencies of one run of the app. After it is killed, no write or request has an effect. */
export function createAppProcess(disk, network, isOnline) {
  let remainingWriteCount = Infinity;
  const isKilled = () => remainingWriteCount === 0;
  const createPendingPromise = () => new Promise(() => undefined);

  function defineWrite(writeData) {
    return async (...args) => {
      if (isKilled()) return createPendingPromise();
      writeData(...args);
      remainingWriteCount -= 1;
      if (isKilled()) await createPendingPromise();
    };
  }

  const sendRequest = (request) =>
    isKilled() ? createPendingPromise() : network.sendRequest(request);
  const listPaths = (directory) =>
    [...disk.files.keys()].filter((path) => path.startsWith(`${directory}/`));

  const device = {
    connectivity: createStore(() => ({ isOnline, isWifi: true })),
    tokenStorage: {
      readValue: async () => disk.tokens,
      writeValue: defineWrite((value) => (disk.tokens = value)),
    },
    keyValueStorage: {
      getItem: async (key) => disk.rows.get(key) ?? null,
      getAllKeys: async () => [...disk.rows.keys()],
      multiGet: async (keys) => keys.map((key) => [key, disk.rows.get(key) ?? null]),
      setItem: defineWrite((key, value) => {
        disk.rows.set(key, value);
        disk.writtenValues.push(value);
      }),
      multiRemove: defineWrite((keys) => keys.forEach((key) => disk.rows.delete(key))),
    },
    fileSystem: {
      getFileSize: async (path) => disk.files.get(path)?.length ?? null,
      listFileNames: async (directory) =>
        listPaths(directory).map((path) => path.slice(directory.length + 1)),
      readText: async (path) => disk.files.get(path) ?? null,
      writeFile: defineWrite((path, content) => disk.files.set(path, content)),
      moveFile: defineWrite((sourcePath, path) => {
        disk.files.set(path, disk.files.get(sourcePath));
        disk.files.delete(sourcePath);
      }),
      importFile: defineWrite((uri, path) => disk.files.set(path, uri)),
      deleteFile: defineWrite((path) => disk.files.delete(path)),
      deleteDirectory: defineWrite((directory) =>
        listPaths(directory).forEach((path) => disk.files.delete(path)),
      ),
    },
    uploader: {
      async uploadFile(request) {
        if (!disk.files.has(request.path)) throw new Error(`file ${request.path} does not exist`);
        return sendRequest(request);
      },
    },
  };

  async function fetch(url, init) {
    const { status, body } = await sendRequest({ url, ...init });
    return new Response(body || null, { status });
  }

  return {
    dependencies: { apiUrl: 'https://api.croquis.test', fetch, device },
    isKilled,
    killAfterWrites: (writeCount) => (remainingWriteCount = writeCount),
  };
}
