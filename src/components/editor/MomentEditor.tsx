import { momentStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { useOverlongNote } from '@/components/notices/useDayContents';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EditorMoment } from '@/lib/journal/journalTypes';

import { VisibilitySelector } from './VisibilitySelector';

const strings = momentStrings.note;

interface MomentEditorProps {
  moment: EditorMoment;
  /**
   * Opens the screen's `NoteSheet`. This editor unmounts at midnight, which would discard the typed
   * text.
   */
  onEditNote(): void;
}

/** The controls of an unsealed moment that sit below its media: the note and the audience. */
export function MomentEditor({ moment, onEditNote }: MomentEditorProps): ReactNode {
  const overlongNote = useOverlongNote(moment.localDate);
  const note = overlongNote ?? moment.note;
  return (
    <Card className="gap-1 px-3.5 pb-3.5 pt-1.5">
      <Touchable
        aria-label={strings.formatEditLabel(note)}
        accessibilityHint={overlongNote === null ? undefined : strings.overlong}
        onPress={onEditNote}
        className="min-h-11 justify-center gap-0.5 px-1 py-2"
      >
        {overlongNote !== null && (
          <Text variant="label" tone="destructive">
            {strings.overlong}
          </Text>
        )}
        <Text tone={note ? 'default' : 'muted'}>{note ?? strings.placeholder}</Text>
      </Touchable>
      <VisibilitySelector moment={moment} isCompact />
    </Card>
  );
}
