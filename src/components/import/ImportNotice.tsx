import { importJobStrings, importStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { Notice, NoticeLink } from '@/components/ui/Notice';
import { useImportActions } from '@/hooks/import/useImportActions';
import { isImportUndone, useImportState } from '@/hooks/import/useImportState';
import type { ImportState } from '@/lib/import/importTypes';

import { getJobText } from './getJobText';

const strings = importJobStrings.entry;

/** Leads back to an import that the user has left. Mount it only while there is one. */
export function ImportNotice(): ReactNode {
  const navigation = useNavigation();
  const { closeImport } = useImportActions();
  const state = useImportState();
  const hasEnded = state.status === 'finished' || isImportUndone(state);
  return (
    <Notice
      icon={CalendarPlus}
      iconColor={state.status === 'failed' ? 'orange' : 'green'}
      {...getNoticeText(state)}
      onDismiss={hasEnded ? closeImport : undefined}
    >
      <NoticeLink label={strings.open} onPress={() => navigation.navigate('Import')} />
    </Notice>
  );
}

function getNoticeText(state: ImportState): { title: string; body: string } {
  if (!('progress' in state)) {
    const title = state.status === 'reviewing' ? strings.reviewTitle : importStrings.reading.title;
    return { title, body: strings.reviewBody };
  }
  const { savedDayCount, totalDayCount } = state.progress;
  const text = getJobText(state);
  return state.status === 'running'
    ? { ...text, body: importJobStrings.formatProgress(savedDayCount, totalDayCount) }
    : text;
}
