import { useToast } from '@/components/Toast';

import { useErrorMessage } from './useErrorMessage';

/** Returns an `onError` handler for an action that has no form in which to show its failure. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ message: getErrorMessage(error) });
}
