import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/session/session-context';

/** The phone's free space, measured again when downloads change and on return to the foreground. */
export function useFreeBytes(): number | undefined {
  const { device, downloadQueue } = useSession();
  const { data, refetch } = useQuery({
    queryKey: ['free-bytes'],
    queryFn: () => device.fileSystem.getFreeBytes(),
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });
  useEffect(
    () => downloadQueue.progressStore.subscribe(() => void refetch()),
    [downloadQueue, refetch],
  );
  return data;
}
