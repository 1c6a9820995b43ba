import { openTestSession } from '@dev/testing/open-test-session';
import { createFileName, shareFile } from './share-file';

describe('createFileName', () => {
  it.each([
    ['Week 1/2: 50% #3 é', 'Week 1-2 50% #3 é.pdf'],
    ['Toile [draft] | "final"?', 'Toile (draft) - final.pdf'],
    ['../../tokens', '-..-tokens.pdf'],
    ['Line\nbreak\u0000', 'Line break.pdf'],
    ['Handbook.PDF', 'Handbook.pdf'],
    ['फ़ैशन 服装', 'फ़ैशन 服装.pdf'],
    [' ??? ', 'Croquis.pdf'],
  ])('converts %j to %j', (title, expectedName) => {
    expect(createFileName(title, 'pdf')).toBe(expectedName);
  });

  it('truncates a title of four-byte characters to less than 255 bytes', () => {
    expect(Buffer.byteLength(createFileName('🧵'.repeat(120), 'pdf'))).toBe(244);
  });
});

describe('shareFile', () => {
  const handbook = { title: 'Handbook', extension: 'pdf', source: { path: 'downloads/key.pdf' } };

  it('shares new text from the temporary directory', async () => {
    const session = await openTestSession();

    await shareFile(session, { title: 'Roster', extension: 'csv', source: { content: 'abc' } });

    expect(session.device.sharing.sharedFiles).toEqual([
      {
        path: 'users/visitor/temporary/shared/Roster.csv',
        mime: 'text/csv',
        md5: '900150983cd24fb0d6963f7d28e17f72',
      },
    ]);
  });

  it('copies a local file and keeps the original', async () => {
    const session = await openTestSession();
    await session.device.fileSystem.writeFile('downloads/key.pdf', 'abc');

    await shareFile(session, handbook);

    expect(session.device.fileSystem.listAllPaths()).toEqual([
      'downloads/key.pdf',
      'users/visitor/temporary/shared/Handbook.pdf',
    ]);
  });

  it('rejects with disk_full when the copy does not fit', async () => {
    const session = await openTestSession();
    await session.device.fileSystem.writeFile('downloads/key.pdf', 'abc');
    session.device.fileSystem.setFreeBytes(2);

    await expect(shareFile(session, handbook)).rejects.toMatchObject({ code: 'disk_full' });
  });
});
