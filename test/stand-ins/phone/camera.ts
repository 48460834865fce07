import { randomUUID } from 'node:crypto';

import type { Camera, PhotoFiles, Shot } from '@/src/services';

/** A camera that writes to a cache, and a documents folder that can move. */
export function createCamera() {
  const files = new Map<string, Blob>();
  let documents = 'file:///documents-1/';
  const namesIn = (folder: string) =>
    [...files.keys()].filter((uri) => uri.startsWith(folder)).map((uri) => uri.replace(folder, ''));

  const camera = {
    picture: new Blob(['a photo'], { type: 'image/jpeg' }),
    /** With `left open` the picture is taken, but reaches only the app's next start. */
    outcome: 'taken' as 'taken' | 'cancelled' | 'denied' | 'left open',
    pending: null as Shot | null,
    keptNames: () => namesIn(documents),
    clearCache: () => namesIn('file:///cache/').forEach((n) => files.delete(`file:///cache/${n}`)),
    moveDocuments() {
      const [from, names] = [documents, camera.keptNames()];
      documents = `file:///documents-${randomUUID()}/`;
      for (const name of names) {
        files.set(documents + name, files.get(from + name)!);
        files.delete(from + name);
      }
    },
  };
  const service: Camera = {
    async takePhoto() {
      if (camera.outcome === 'cancelled' || camera.outcome === 'denied') return camera.outcome;
      const shot = { uri: `file:///cache/${randomUUID()}.jpg`, width: 4000, height: 3000 };
      files.set(shot.uri, camera.picture);
      if (camera.outcome === 'taken') return shot;
      camera.pending = shot;
      return new Promise(() => {});
    },
    async recoverPhoto() {
      const { pending } = camera;
      camera.pending = null;
      return pending;
    },
  };
  const photos: PhotoFiles = {
    keep: async (name, { uri }) => void files.set(documents + name, files.get(uri)!),
    uriOf: async (name) => documents + name,
    uploadOf: async (name) => files.get(documents + name) ?? null,
    names: async () => camera.keptNames(),
    remove: async (name) => void files.delete(documents + name),
  };
  return Object.assign(camera, { service, photos });
}
