import { shrinkShot } from '@/src/device/shrinkShot';
import type { Camera, PhotoFiles } from '@/src/services';

import { drawDoorstep } from './doorstep';
import { prompt } from './prompt';

export const camera: Camera = {
  takePhoto: async () => (prompt('camera') === 'granted' ? drawDoorstep() : 'denied'),
  recoverPhoto: async () => null,
};

// The browser's Cache Storage holds files by address, and keeps them across reloads.
const openFolder = (): Promise<Cache> => caches.open('photos');
const FOLDER_URL = `${window.location.origin}/photos/`;

async function read(name: string): Promise<Blob | null> {
  const file = await (await openFolder()).match(FOLDER_URL + name);
  return file ? file.blob() : null;
}

export const photos: PhotoFiles = {
  async keep(name, shot) {
    const small = await fetch(await shrinkShot(shot));
    await (await openFolder()).put(FOLDER_URL + name, new Response(await small.blob()));
  },
  uriOf: async (name) => URL.createObjectURL((await read(name)) ?? new Blob()),
  uploadOf: read,
  async names() {
    const files = await (await openFolder()).keys();
    return files.map(({ url }) => url.slice(FOLDER_URL.length));
  },
  async remove(name) {
    await (await openFolder()).delete(FOLDER_URL + name);
  },
};
