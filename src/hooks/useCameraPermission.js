import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getDevice } from '../services/deviceService';

const QUERY_KEY = ['cameraPermission'];

/**
 * Prompts on mount; `permission` is undefined until the user answers. It is a query, so it is read
 * again when the app returns from the system settings.
 */
export function useCameraPermission() {
  const { camera } = getDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: camera.getPermission });
  const {
    mutate: requestPermission,
    isIdle,
    isPending,
  } = useMutation({
    mutationFn: camera.requestPermission,
    onSuccess: (result) => queryClient.setQueryData(QUERY_KEY, result),
  });

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  return { permission: isIdle || isPending ? undefined : permission, requestPermission };
}
