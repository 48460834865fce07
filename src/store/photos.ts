import type { Shot } from '@/src/services';

import { failure } from './failure';
import type { AppThunk } from './store';

export function keepShot(shot: Shot): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services }) => {
    const name = `${services.newId()}.jpg`;
    await services.photos.keep(name, shot).catch(() => Promise.reject(failure('not_saved')));
    return name;
  };
}

/** Opens the camera, and gives the kept file's name, or null if the rider backed out. */
export function capturePhoto(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { services }) => {
    const shot = await services.camera.takePhoto();
    if (shot === 'denied') throw failure('camera_denied');
    return shot === 'cancelled' ? null : dispatch(keepShot(shot));
  };
}

/** Removes the photos that no record of any rider names, such as those that were taken again. */
export function sweepPhotos(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { disk, services: { photos } }) => {
    const names = await photos.names();
    if (names.length === 0) return;
    const records = JSON.stringify(await disk.readFolder());
    const unused = names.filter((name) => !records.includes(name));
    await Promise.all(unused.map((name) => photos.remove(name)));
  };
}
