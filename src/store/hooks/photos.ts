import { useCallback, useEffect, useState } from 'react';

import { ignoreFailure } from '../failure';
import { keptProofPhoto, takeProofPhoto } from '../orders/proof';
import { useAppDispatch, useAppSelector } from './store';
import { useAction } from './useAction';

/** An address at which an image component can show a kept photo. */
function usePhotoUri(name: string | undefined): string | undefined {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ name: string; uri: string }>();
  useEffect(() => {
    if (!name) return;
    dispatch((_dispatch, _getState, { services }) => services.photos.uriOf(name)).then(
      (uri) => setFound({ name, uri }),
      ignoreFailure,
    );
  }, [dispatch, name]);
  return found && found.name === name ? found.uri : undefined;
}

export interface ProofPhoto {
  uri: string | undefined;
  take: () => Promise<void>;
  pending: boolean;
}

export function useProofPhoto(orderId: string): ProofPhoto {
  const uri = usePhotoUri(useAppSelector((state) => keptProofPhoto.select(state, orderId)));
  const { run, pending } = useAction(takeProofPhoto);
  return { uri, pending, take: useCallback(() => run(orderId), [run, orderId]) };
}
