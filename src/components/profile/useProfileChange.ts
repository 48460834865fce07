import type { ProfileChange, Rider } from '@pannier/domain';

import { useFailureToast } from '@/src/hooks/useFailureToast';
import { riderReceived, useAppDispatch } from '@/src/store';
import { useChangeProfileMutation } from '@/src/store/api/profileApi';

interface ProfileEditor {
  /** The rider as they will be if the change on its way is saved. */
  shown: Rider;
  save: (change: ProfileChange) => Promise<void>;
  /** Saves, and on failure says so while the control springs back. */
  change: (change: ProfileChange) => void;
}

export function useProfileChange(rider: Rider): ProfileEditor {
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const [send, { isLoading, originalArgs }] = useChangeProfileMutation();
  const save = async (change: ProfileChange): Promise<void> => {
    dispatch(riderReceived(await send(change).unwrap()));
  };
  return {
    shown: isLoading ? { ...rider, ...originalArgs } : rider,
    save,
    change: (change) => save(change).catch(showFailure),
  };
}
