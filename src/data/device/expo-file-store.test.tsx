import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { expoFileStore as files } from './expo-file-store';

const PATH = 'recordings/ball.m4a';
const BACKUP_PATH = 'recordings/ball.m4a.bak';

function writeFile(directory: Directory, path: string, content = 'audio') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

async function readText(path: string) {
  return Buffer.from(await files.readBytes(path)).toString();
}

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('reading', () => {
  it('resolves a path in the current document directory', () => {
    expect(files.resolveUri(PATH)).toBe(`${Paths.document.uri}${PATH}`);
  });

  it('lists the relative paths of files, without subdirectories', async () => {
    writeFile(Paths.document, PATH);
    new Directory(Paths.document, 'recordings/nested').create();
    await expect(files.listFiles('recordings')).resolves.toEqual([PATH]);
  });

  it('lists nothing in a missing directory', async () => {
    await expect(files.listFiles('recordings')).resolves.toEqual([]);
  });

  it('reads a bundled text from its local copy', async () => {
    const { uri: localUri } = writeFile(Paths.cache, 'license.txt', 'MIT');
    const asset = { downloadAsync: async () => ({ uri: 'content_licenses_mit', localUri }) };
    jest.spyOn(Asset, 'fromModule').mockReturnValue(asset as unknown as Asset);
    await expect(files.readAssetText(7)).resolves.toBe('MIT');
  });

  it('returns the modification time', async () => {
    const file = writeFile(Paths.document, PATH);
    await expect(files.getModifiedAt(PATH)).resolves.toBe(file.lastModified);
  });

  it('rejects when a file has no modification time', async () => {
    await expect(files.getModifiedAt(PATH)).rejects.toThrow(PATH);
  });

  it('reports the free disk space', async () => {
    await expect(files.getAvailableBytes()).resolves.toBe(Paths.availableDiskSpace);
  });
});

describe('importFile', () => {
  it('creates the target directory', async () => {
    await files.importFile(writeFile(Paths.cache, 'draft.m4a', 'new').uri, PATH);
    await expect(readText(PATH)).resolves.toBe('new');
  });

  it('adds to an existing directory', async () => {
    writeFile(Paths.document, 'recordings/dog.m4a');
    await files.importFile(writeFile(Paths.cache, 'draft.m4a').uri, PATH);
    await expect(files.listFiles('recordings')).resolves.toHaveLength(2);
  });

  it('keeps the source, so that a failed save can be retried', async () => {
    const { uri } = writeFile(Paths.cache, 'draft.m4a');
    await files.importFile(uri, PATH);
    expect(new File(uri).exists).toBe(true);
  });
});

describe('moveFile', () => {
  it('leaves only the target', async () => {
    writeFile(Paths.document, PATH);
    await files.moveFile(PATH, BACKUP_PATH);
    await expect(files.listFiles('recordings')).resolves.toEqual([BACKUP_PATH]);
  });

  it('does not redirect the source path to the target', async () => {
    writeFile(Paths.document, PATH);
    await files.moveFile(PATH, BACKUP_PATH);
    await expect(files.hasFile(PATH)).resolves.toBe(false);
  });

  it('rejects and keeps an existing target', async () => {
    writeFile(Paths.document, PATH, 'new');
    writeFile(Paths.document, BACKUP_PATH, 'old');
    await expect(files.moveFile(PATH, BACKUP_PATH)).rejects.toThrow();
    await expect(readText(BACKUP_PATH)).resolves.toBe('old');
  });
});

describe('deleting', () => {
  it('deletes a stored file', async () => {
    const file = writeFile(Paths.document, PATH);
    await files.deleteFile(PATH);
    expect(file.exists).toBe(false);
  });

  it('ignores a missing file', async () => {
    await expect(files.deleteFile(PATH)).resolves.toBeUndefined();
  });

  it('deletes a temporary file by its URI', async () => {
    const file = writeFile(Paths.cache, 'draft.m4a');
    await files.deleteTemporaryFile(file.uri);
    expect(file.exists).toBe(false);
  });

  it.each(['Audio', 'ExpoAudio', 'ImagePicker', 'ImageManipulator'])(
    'deletes the leftovers in the %s cache directory',
    async (directoryName) => {
      const file = writeFile(Paths.cache, `${directoryName}/leftover`);
      await files.deleteAllTemporaryFiles();
      expect(file.exists).toBe(false);
    },
  );

  it("keeps other libraries' cache files", async () => {
    const file = writeFile(Paths.cache, 'ExponentAsset-font.ttf');
    await files.deleteAllTemporaryFiles();
    expect(file.exists).toBe(true);
  });
});
