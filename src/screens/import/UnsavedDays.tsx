import { importJobStrings } from '@fernday/strings';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';

import { Notice, NoticeLink } from '@/components/ui/Notice';
import type { ImportProgress } from '@/lib/import/importTypes';

import { ItemListSheet } from './ItemListSheet';

const strings = importJobStrings;

/** Reports the reviewed days that the job could not save. */
export function UnsavedDays({ progress }: { progress: ImportProgress }): ReactNode {
  const { refusedDayCount, unreadableDates } = progress;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unreadableText = {
    title: strings.formatUnreadableTitle(unreadableDates.length),
    body: strings.unreadableBody,
  };
  return (
    <>
      {unreadableDates.length > 0 && (
        <Notice icon={ImageOff} iconColor="orange" {...unreadableText}>
          <NoticeLink label={strings.showDates} onPress={() => setIsSheetOpen(true)} />
        </Notice>
      )}
      {refusedDayCount > 0 && (
        <Notice
          icon={CalendarCheck}
          iconColor="grey"
          title={strings.formatRefusedTitle(refusedDayCount)}
          body={strings.refusedBody}
        />
      )}
      <ItemListSheet
        isOpen={isSheetOpen}
        {...unreadableText}
        items={unreadableDates.map(localDate => ({ localDate }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
