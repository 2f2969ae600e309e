import { recapStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/useServices';
import { useToast } from '@/hooks/ui/useToast';
import { countSettledImages, type PosterImageLoader } from '@/lib/recap/posterImageLoader';
import type { PosterShape } from '@/lib/recap/posterLayout';
import type { RecapPeriod } from '@/lib/recap/recapPeriod';
import { sharePoster } from '@/lib/recap/sharePoster';

interface SharePosterButtonProps {
  period: RecapPeriod;
  shape: PosterShape;
  posterRef: RefObject<View | null>;
  isDisabled: boolean;
  imageLoader: PosterImageLoader;
}

/** Shows progress in place of the button until every image is drawn, so no tile is captured blank. */
export function SharePosterButton({
  period,
  shape,
  posterRef,
  isDisabled,
  imageLoader,
}: SharePosterButtonProps): ReactNode {
  const services = useServices();
  const { showErrorToast } = useToast();
  const { imageCount, store } = imageLoader;
  const settledCount = useStore(store, countSettledImages);
  const shareMutation = useMutation({
    mutationFn: (posterView: View) => sharePoster(services, posterView, period, shape),
    onError: showErrorToast,
  });

  return settledCount < imageCount ? (
    <ImageProgress settledCount={settledCount} imageCount={imageCount} />
  ) : (
    <Button
      label={recapStrings.share}
      icon={Share}
      isDisabled={isDisabled}
      isLoading={shareMutation.isPending}
      onPress={() => posterRef.current && shareMutation.mutate(posterRef.current)}
    />
  );
}

function ImageProgress({
  settledCount,
  imageCount,
}: {
  settledCount: number;
  imageCount: number;
}): ReactNode {
  return (
    <View className="min-h-control justify-center gap-1 rounded-button border border-border bg-card px-4 pb-1">
      <View className="flex-row justify-between gap-2">
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {recapStrings.loading}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {recapStrings.formatProgress(settledCount, imageCount)}
        </Text>
      </View>
      <ProgressBar label={recapStrings.loading} fraction={settledCount / imageCount} />
    </View>
  );
}
