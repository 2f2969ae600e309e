import { globeStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { usePostPages } from '@/hooks/globe/usePostPages';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { PostGrid } from './PostGrid';
import { PostViewer } from './PostViewer';

export function GlobeListScreen({ route }: RootScreenProps<'GlobeList'>): ReactNode {
  const geohashes = route.params?.geohashes ?? null;
  const pages = usePostPages(geohashes);
  const [selectedPostId, setSelectedPostId] = useState<string | null>(null);
  const { areaTitle, worldTitle, overline } = globeStrings.list;

  return (
    <StackScreen
      title={geohashes ? areaTitle : worldTitle}
      overline={overline}
      isScrollable={false}
    >
      <PostGrid pages={pages} onSelect={setSelectedPostId} />
      <PostViewer
        posts={pages.posts ?? []}
        selectedPostId={selectedPostId}
        onSelect={setSelectedPostId}
      />
    </StackScreen>
  );
}
