import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { useOwnPostId } from '@/hooks/globe/useOwnPostId';
import { usePostPages } from '@/hooks/globe/usePostPages';
import { useSelectedPost } from '@/hooks/globe/useSelectedPost';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { PostGrid } from './PostGrid';
import { PostViewer } from './PostViewer';
import { useReportSheet } from './useReportSheet';

/** The viewer loads the next page when it reaches one of this many last posts. */
const PRELOAD_POST_COUNT = 5;

export function GlobeListScreen({ navigation, route }: RootScreenProps<'GlobeList'>): ReactNode {
  const geohashes = route.params?.geohashes ?? null;
  const pages = usePostPages(geohashes);
  const ownPostId = useOwnPostId();
  const [selectedPost, selectPost] = useSelectedPost();
  const { reportSheet, openReport } = useReportSheet();
  const { areaTitle, worldTitle, overline } = globeStrings.list;
  const { posts = [], hasMorePosts } = pages;

  function viewPost(post: GlobePost): void {
    selectPost(post);
    if (posts.slice(-PRELOAD_POST_COUNT).includes(post)) {
      pages.loadNextPage();
    }
  }

  return (
    <StackScreen
      title={geohashes ? areaTitle : worldTitle}
      overline={overline}
      isScrollable={false}
    >
      <PostGrid pages={pages} ownPostId={ownPostId} onSelect={viewPost} />
      {selectedPost && posts.some(({ id }) => id === selectedPost.id) && (
        <PostViewer
          selection={{ posts, hasMorePosts, selectedPost, ownPostId, selectPost: viewPost }}
          action={{
            label: globeStrings.post.showOnMap,
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'Globe', params: { post: selectedPost } }),
          }}
          onReport={() => {
            selectPost(null);
            openReport(selectedPost.id);
          }}
          onClose={() => selectPost(null)}
        />
      )}
      {reportSheet}
    </StackScreen>
  );
}
