import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';

import { Button, Dialog } from '../../shared';
import { storedSession } from '../data/session';
import styles from './Case.module.css';

/** An <img> cannot send the bearer token itself. */
async function fetchPhoto(photoId: string): Promise<Blob> {
  const authorization = `Bearer ${storedSession.get().agent?.token}`;
  const response = await fetch(`/photos/${photoId}`, { headers: { authorization } });
  if (!response.ok) throw new Error(`The photo was refused with ${response.status}`);
  return response.blob();
}

interface ProofPhotoProps {
  photoId: string;
}

export function ProofPhoto({ photoId }: ProofPhotoProps): ReactElement {
  const [enlarged, setEnlarged] = useState(false);
  const {
    data: photo,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: () => fetchPhoto(photoId),
    staleTime: Infinity,
  });
  const show = useCallback(
    (image: HTMLImageElement) => {
      if (!photo) return;
      const url = URL.createObjectURL(photo);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [photo],
  );

  if (isError) {
    return (
      <Button variant="secondary" onClick={() => refetch()}>
        Load the photo again
      </Button>
    );
  }
  const image = photo && (
    <img ref={show} alt="What the rider photographed" className={styles.photo} />
  );
  return (
    <>
      <button
        type="button"
        aria-label="Enlarge the photo"
        className={styles.thumbnail}
        onClick={() => setEnlarged(true)}
      >
        {image}
      </button>
      {enlarged && (
        <Dialog title="The rider's photo" onClose={() => setEnlarged(false)}>
          {image}
          <Button variant="secondary" onClick={() => setEnlarged(false)}>
            Close
          </Button>
        </Dialog>
      )}
    </>
  );
}
