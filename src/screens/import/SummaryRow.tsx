import { importReviewStrings } from '@fernday/strings';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import Film from 'lucide-react-native/icons/film';
import ImageOff from 'lucide-react-native/icons/image-off';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Scissors from 'lucide-react-native/icons/scissors';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import type { SummaryKind, SummaryLine } from './reviewSummary';

const SUMMARY_ICONS: Record<SummaryKind, LucideIcon> = {
  'several-photos': Layers,
  'shortened-note': Scissors,
  'omitted-text': NotebookPen,
  still: Film,
  'bereal-selfie': SwitchCamera,
  'fernday-sharing': Lock,
  skipped: EyeOff,
  'no-media': ImageOff,
  'media-missing': FileX,
  unreadable: FileExclamationPoint,
  undated: FileQuestionMark,
  'too-early': CalendarOff,
  'not-before-joining': CalendarX,
  'has-moment': CalendarCheck,
};

interface SummaryRowProps {
  icon: LucideIcon;
  label: string;
  /** Limits the text size, for a row that does not scroll. */
  isCompact?: boolean;
  onPress(): void;
}

export function SummaryRow({ icon, label, isCompact, onPress }: SummaryRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} className="min-h-11 flex-row items-center gap-2.5 py-2">
      <Icon icon={icon} size={17} tone="accent" />
      <Text
        variant="label"
        weight="regular"
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        className="-mr-2 flex-1"
      >
        {label}
      </Text>
      <Icon icon={ChevronRight} size={16} tone="muted" />
    </Touchable>
  );
}

interface SummaryLineRowProps extends Pick<SummaryRowProps, 'isCompact'> {
  line: SummaryLine;
  onOpen(line: SummaryLine): void;
}

export function SummaryLineRow({ line, isCompact, onOpen }: SummaryLineRowProps): ReactNode {
  return (
    <SummaryRow
      icon={SUMMARY_ICONS[line.kind]}
      label={importReviewStrings.summary[line.kind].formatTitle(line.items.length)}
      isCompact={isCompact}
      onPress={() => onOpen(line)}
    />
  );
}
