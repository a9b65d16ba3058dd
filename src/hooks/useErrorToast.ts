import { isCancel } from 'axios';
import { useToast } from '@/contexts/ToastContext';
import { describeError } from '@/services/errorMessages';

/** Returns an error handler that shows a toast, unless the user cancelled the operation. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => {
    if (!isCancel(error)) {
      showToast(describeError(error), 'danger');
    }
  };
}
