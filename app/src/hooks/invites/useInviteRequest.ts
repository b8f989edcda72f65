import { isPlanLimitCode } from '@weeklane/domain';
import { useRequest, type RequestState } from '../feedback/useRequest';
import { useShowError } from '../feedback/useShowError';

/** A request of the board's owner. A plan limit opens the Paywall; any other error is left to show inline. */
export function useInviteRequest(): RequestState {
  const showError = useShowError();
  const request = useRequest((error) => {
    if (isPlanLimitCode(error.code)) {
      showError(error);
    }
  });
  return isPlanLimitCode(request.errorCode ?? '') ? { ...request, errorMessage: null } : request;
}
