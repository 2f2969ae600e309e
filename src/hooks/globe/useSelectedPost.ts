import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useNow } from '@/hooks/device/useClock';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useListener } from '@/hooks/queries/useListener';
import { useToast } from '@/hooks/ui/useToast';
import { getRangeQuery } from '@/lib/globe/postQueries';

/**
 * Holds the open post until it is withdrawn or expires. The post has its own listener, because it can
 * leave a sample without having left the globe.
 */
export function useSelectedPost(): [GlobePost | null, (post: GlobePost | null) => void] {
  const { globe } = useServices().repositories;
  const { showToast } = useToast();
  const now = useNow();
  const isScreenVisible = useIsScreenVisible();
  const [storedPost, setPost] = useState<GlobePost | null>(null);
  const post = storedPost && now.getTime() < storedPost.expiresAt ? storedPost : null;

  useListener<GlobePost[]>(
    {
      id: `globePosts/${post?.id}`,
      subscribe: observer =>
        globe.subscribeToPosts(getRangeQuery(post ? [post] : [], null), observer),
      onValue(posts) {
        const currentPost = posts.find(({ id }) => id === post?.id) ?? null;
        // The user can select another post before this listener is replaced.
        setPost(latestPost => (latestPost?.id === post?.id ? currentPost : latestPost));
        if (!currentPost) {
          showToast(globeStrings.post.gone);
        }
      },
    },
    post !== null && isScreenVisible,
  );
  return [post, setPost];
}
