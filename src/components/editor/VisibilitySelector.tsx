import { VISIBILITIES, type Visibility } from '@fernday/domain';
import { getGlobeHint, momentStrings, visibilityNames } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { GlobeConsentSheet } from '@/components/globe/GlobeConsentSheet';
import { VISIBILITY_ICONS } from '@/components/moment/momentIcons';
import { useSharingWarning } from '@/components/notices/useDayContents';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useEffectiveVisibility, useIsSealed } from '@/hooks/device/useClock';
import { usePermission } from '@/hooks/device/usePermission';
import type { EditorMoment } from '@/lib/journal/journalTypes';

import { AudienceHint } from './AudienceHint';
import { SharingWarning } from './SharingWarning';
import { useUpdateDetails } from './useUpdateDetails';

const strings = momentStrings.visibility;

interface VisibilitySelectorProps {
  moment: EditorMoment;
  /** Omits the hint where it would only repeat the selected segment. */
  isCompact?: boolean;
}

export function VisibilitySelector({
  moment,
  isCompact = false,
}: VisibilitySelectorProps): ReactNode {
  const updateDetails = useUpdateDetails(moment.localDate);
  const isSealed = useIsSealed(moment);
  const visibility = useEffectiveVisibility(moment);
  const globeDisabledReason = useGlobeDisabledReason(moment);
  const { globeConsentStore } = useSession();
  const { hasConsented } = useStore(globeConsentStore);
  const sharingWarning = useSharingWarning(moment);
  const [warnedVisibility, setWarnedVisibility] = useState<Visibility | null>(null);
  const [unconfirmedVisibility, setUnconfirmedVisibility] = useState<Visibility | null>(null);

  function applyVisibility(nextVisibility: Visibility): void {
    setUnconfirmedVisibility(null);
    updateDetails({ visibility: nextVisibility });
  }

  function requestVisibility(nextVisibility: Visibility): void {
    setWarnedVisibility(null);
    const isFirstGlobeShare = nextVisibility === 'globe' && !hasConsented;
    const clearsTags = nextVisibility === 'private' && moment.taggedUserIds.length > 0;
    if (isFirstGlobeShare || clearsTags) {
      setUnconfirmedVisibility(nextVisibility);
    } else {
      applyVisibility(nextVisibility);
    }
  }

  function confirmGlobeShare(): void {
    globeConsentStore.setState({ hasConsented: true });
    applyVisibility('globe');
  }

  const segments = VISIBILITIES.filter(option => option !== 'globe' || !isSealed).map(option => ({
    value: option,
    label: visibilityNames[option],
    icon: VISIBILITY_ICONS[option],
    isDisabled: option === 'globe' && globeDisabledReason !== null,
  }));

  return (
    <View className="gap-1.5">
      <SegmentedControl
        label={strings.title}
        segments={segments}
        value={visibility}
        onChange={sharingWarning === null ? requestVisibility : setWarnedVisibility}
      />
      <AudienceHint moment={moment} isCompact={isCompact} />
      {globeDisabledReason !== null && visibility !== 'globe' && !isSealed && (
        <Text variant="caption" tone="muted" className="text-center">
          {globeDisabledReason}
        </Text>
      )}
      {sharingWarning !== null && warnedVisibility !== null && (
        <SharingWarning
          warning={sharingWarning}
          onConfirm={() => requestVisibility(warnedVisibility)}
        />
      )}
      <GlobeConsentSheet
        isOpen={unconfirmedVisibility === 'globe'}
        onConfirm={confirmGlobeShare}
        onClose={() => setUnconfirmedVisibility(null)}
      />
      <ConfirmSheet
        isOpen={unconfirmedVisibility === 'private'}
        title={strings.clearTagsTitle}
        body={strings.clearTagsBody}
        confirmLabel={strings.clearTagsAction}
        onConfirm={() => applyVisibility('private')}
        onClose={() => setUnconfirmedVisibility(null)}
      />
    </View>
  );
}

function useGlobeDisabledReason({ place }: EditorMoment): string | null {
  const { isGlobeBanned } = useUser();
  const { status } = usePermission('location');
  if (isGlobeBanned) {
    return getGlobeHint('banned');
  }
  if (place) {
    return null;
  }
  return status === 'denied' ? strings.globeNeedsLocation : strings.globeNeedsPlace;
}
