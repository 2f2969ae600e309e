import { captureChoiceStrings } from '@fernday/strings';
import { sortBy } from 'es-toolkit/array/sortBy';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/components/layout/StackScreen';
import { MediaView } from '@/components/moment/MediaView';
import { VISIBILITY_ICONS } from '@/components/moment/momentIcons';
import { MuteButton } from '@/components/moment/MuteButton';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { type CaptureOption, CaptureOptionCard } from './CaptureOptionCard';

const strings = captureChoiceStrings;

interface CaptureChooserProps {
  /** The initial selection. It remains the day's capture when the user confirms nothing. */
  currentCapture: CaptureOption;
  alternativeCapture: CaptureOption;
  onConfirm(isAlternative: boolean): void;
}

export function CaptureChooser({
  currentCapture,
  alternativeCapture,
  onConfirm,
}: CaptureChooserProps): ReactNode {
  const [isAlternativeSelected, setIsAlternativeSelected] = useState(false);
  const [isMuted, setIsMuted] = useState(true);
  const selectedCapture = isAlternativeSelected ? alternativeCapture : currentCapture;
  const captures = sortBy([alternativeCapture, currentCapture], ['capturedAt']);
  const getOrder = (capture: CaptureOption): 'earlier' | 'new' =>
    capture === captures[0] ? 'earlier' : 'new';

  return (
    <StackScreen
      title={strings.title}
      action={
        <Button
          label={strings.confirmLabels[getOrder(selectedCapture)]}
          onPress={() => onConfirm(isAlternativeSelected)}
        />
      }
    >
      <View className="-mx-1 grow gap-3">
        <View className="min-h-48 grow items-end justify-end overflow-hidden rounded-media bg-muted p-3.5">
          <MediaView key={selectedCapture.mediaKey} media={selectedCapture} isMuted={isMuted} />
          {selectedCapture.mediaType === 'video' && (
            <MuteButton isMuted={isMuted} onChange={setIsMuted} />
          )}
        </View>
        <View role="radiogroup" aria-label={strings.title} className="flex-row gap-2.5">
          {captures.map(capture => (
            <CaptureOptionCard
              key={capture.mediaKey}
              capture={capture}
              order={getOrder(capture)}
              isSelected={capture === selectedCapture}
              onSelect={() => setIsAlternativeSelected(capture === alternativeCapture)}
            />
          ))}
        </View>
        {currentCapture.visibility !== alternativeCapture.visibility && (
          <View className="flex-row items-center justify-center gap-1.5 px-2">
            <Icon icon={VISIBILITY_ICONS[selectedCapture.visibility]} size={14} tone="muted" />
            <Text variant="caption" tone="muted" className="shrink">
              {strings.audienceHints[selectedCapture.visibility]}
            </Text>
          </View>
        )}
      </View>
    </StackScreen>
  );
}
