import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { getRequestTarget } from '../../services/files/getRequestTarget';

export function useAttachmentImageSource(attachmentId: string): ImageSource {
  const session = useSession();
  return useMemo(() => {
    const { url, headers } = getRequestTarget(session, `/attachments/${attachmentId}`);
    return { uri: url, headers, cacheKey: attachmentId };
  }, [session, attachmentId]);
}
