import { useEffect, useState } from 'react';

import { useSession } from '@/hooks/app/useSession';
import type { Candidate } from '@/lib/import/sources/sourceTypes';

/**
 * Returns the URI of the thumbnail of `candidate`: undefined while it loads, and null after a
 * failure. An unmount or another `candidate`, as in a recycled cell, aborts the request.
 */
export function usePreview(candidate: Candidate): string | null | undefined {
  const { importer } = useSession();
  const [result, setResult] = useState<{ candidate: Candidate; uri: string | null }>();

  useEffect(() => {
    const controller = new AbortController();
    void importer
      .loadPreview(candidate, controller.signal)
      .catch(() => null)
      .then(uri => {
        if (!controller.signal.aborted) {
          setResult({ candidate, uri });
        }
      });
    return () => controller.abort();
  }, [candidate, importer]);

  return result?.candidate === candidate ? result.uri : undefined;
}
