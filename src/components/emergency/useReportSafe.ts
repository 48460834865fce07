import { useToast } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import { useAppDispatch } from '@/src/store';
import { reportSafe } from '@/src/store/support';

export function useReportSafe(): () => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const showFailure = useFailureToast();
  return () =>
    void dispatch(reportSafe()).then(
      () => toast("We'll tell support that you're safe."),
      showFailure,
    );
}
