/** Replaces react-native-file-access, whose own mock lacks `mkdir` and `fetchManaged`. */
export const Dirs = { DocumentDir: '/data/My App' };

export const Util = {
  dirname: (path: string) => path.slice(0, path.lastIndexOf('/')),
};

export const FileSystem = {
  exists: jest.fn(),
  fetchManaged: jest.fn(),
  isDir: jest.fn(),
  ls: jest.fn(),
  mkdir: jest.fn(),
  mv: jest.fn(),
  unlink: jest.fn(),
};
