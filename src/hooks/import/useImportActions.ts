import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';

type ImportActions = Record<'pauseImport' | 'resumeImport' | 'closeImport', () => void>;

/** Returns the importer's methods of the same names, which here report a failure as a toast. */
export function useImportActions(): ImportActions {
  const { importer } = useSession();
  const { showErrorToast } = useToast();
  return {
    pauseImport: () => void importer.pauseImport().catch(showErrorToast),
    resumeImport: () => void importer.resumeImport().catch(showErrorToast),
    closeImport: () => void importer.closeImport().catch(showErrorToast),
  };
}
