import { useToast } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';
import { describeError } from '@/src/store';

/** A `catch` handler for actions that have no place of their own to show an error. */
export function useFailureToast(): (error: unknown) => void {
  const toast = useToast();
  const { haptics } = useServices();
  return (error) => {
    haptics.play('error');
    toast(describeError(error), 'error');
  };
}
