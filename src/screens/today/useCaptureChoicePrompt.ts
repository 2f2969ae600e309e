import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useJournalValue } from '@/hooks/journal/useJournal';
import { selectCaptureChoice } from '@/lib/notices/contentNotices';

/** Opens "Keep which one?" once for each capture that can be chosen, as soon as `canOpen` is true. */
export function useCaptureChoicePrompt(canOpen: boolean): void {
  const navigation = useNavigation();
  const content = useJournalValue(selectCaptureChoice);
  const promptedIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (canOpen && content && content.id !== promptedIdRef.current) {
      promptedIdRef.current = content.id;
      navigation.navigate('CaptureChoice', { localDate: content.localDate, contentId: content.id });
    }
  }, [canOpen, content, navigation]);
}
