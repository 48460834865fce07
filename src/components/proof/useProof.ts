import { type Order, pinSchema } from '@pannier/domain';
import { useState } from 'react';
import * as z from 'zod';

import { useFailureToast } from '@/src/hooks/useFailureToast';
import { useServices } from '@/src/providers/ServicesProvider';
import {
  defineKept,
  deliverWithPhoto,
  deliverWithPin,
  type Failure,
  useAction,
  useConnection,
  useKept,
  useProofPhoto,
} from '@/src/store';

/** On disk, because Android may end the app while its camera is open. */
const keptNote = defineKept('proofNote', z.string(), { perOrder: true });

type ProofMethod = 'pin' | 'photo';
export type PinObstacle = 'locked' | 'offline';

interface ProofForm {
  method: ProofMethod;
  chooseMethod: (method: ProofMethod) => void;
  /** Why only a photo will do. */
  pinObstacle: PinObstacle | undefined;
  pin: string;
  typePin: (pin: string) => void;
  pinError: string | undefined;
  photoUri: string | undefined;
  takePhoto: () => void;
  cameraDenied: boolean;
  note: string;
  typeNote: (note: string) => void;
  busy: boolean;
  confirm: () => void;
}

export function useProof(order: Order): ProofForm {
  const { haptics } = useServices();
  const { reachable } = useConnection();
  const showFailure = useFailureToast();
  const photo = useProofPhoto(order.id);
  const byPin = useAction(deliverWithPin);
  const byPhoto = useAction(deliverWithPhoto);
  const [note = '', typeNote] = useKept(keptNote, order.id);
  const [chosen, chooseMethod] = useState<ProofMethod>();
  const [pin, typePin] = useState('');
  const [pinError, setPinError] = useState<string>();
  const [cameraDenied, setCameraDenied] = useState(false);

  const locked = order.pinTriesLeft === 0 || byPin.error?.code === 'pin_locked';
  const pinObstacle = locked ? 'locked' : reachable ? undefined : 'offline';
  const method = pinObstacle ? 'photo' : (chosen ?? (photo.uri ? 'photo' : 'pin'));

  const celebrate = (): void => haptics.play('success');

  const refusePin = (failure: Failure): void => {
    haptics.play('error');
    setPinError(failure.message);
    if (failure.code === 'wrong_pin') typePin('');
  };

  const confirmPin = (): void => {
    const { error } = pinSchema.safeParse(pin);
    setPinError(error?.issues[0]?.message);
    if (!error) byPin.run(order.id, pin, note).then(celebrate, refusePin);
  };

  const takePhoto = (): void => {
    chooseMethod('photo');
    setCameraDenied(false);
    photo
      .take()
      .catch((failure: Failure) =>
        failure.code === 'camera_denied' ? setCameraDenied(true) : showFailure(failure),
      );
  };

  return {
    method,
    chooseMethod,
    pinObstacle,
    pin,
    typePin,
    pinError,
    photoUri: photo.uri,
    takePhoto,
    cameraDenied,
    note,
    typeNote,
    busy: byPin.pending || byPhoto.pending || photo.pending,
    confirm:
      method === 'pin'
        ? confirmPin
        : () => byPhoto.run(order.id, note).then(celebrate, showFailure),
  };
}
