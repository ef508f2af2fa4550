import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestConfirmation } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';
import { ADMIN_QUERY_KEY } from './useAdminQueries';

/**
 * A mutation whose `run` takes the arguments of `mutate`, and first asks for `confirmation` when
 * there is one. The reply becomes the data of `resultQueryKey`. Every admin query is refreshed
 * after a refusal too, since a refusal usually means that the screen was out of date.
 *
 * @param {{ mutationFn: Function, successMessage: string, resultQueryKey?: unknown[],
 *   confirmation?: Parameters<typeof requestConfirmation>[0] }} options
 */
export function useAdminCommand({ mutationFn, successMessage, resultQueryKey, confirmation }) {
  const queryClient = useQueryClient();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn,
    onSuccess: (result) => {
      if (resultQueryKey) queryClient.setQueryData(resultQueryKey, result);
      showToast(successMessage, 'success');
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: [ADMIN_QUERY_KEY] });
    },
  });

  async function run(variables, callbacks) {
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    mutate(variables, callbacks);
  }

  return { run, isPending, isSuccess };
}
