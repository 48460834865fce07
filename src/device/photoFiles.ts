import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/src/services';

import { shrinkShot } from './shrinkShot';

const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (name: string): File => new File(folder(), name);

function removeIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const photoFiles: PhotoFiles = {
  async keep(name, shot) {
    folder().create({ idempotent: true });
    await new File(await shrinkShot(shot)).move(fileOf(name));
    removeIfThere(new File(shot.uri));
  },
  uriOf: async (name) => fileOf(name).uri,
  async uploadOf(name) {
    const { exists, uri } = fileOf(name);
    return exists ? { uri, name, type: 'image/jpeg' } : null;
  },
  names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  remove: async (name) => removeIfThere(fileOf(name)),
};
