import type { GlobePost } from '@fernday/domain';
import { Fragment, type ReactNode } from 'react';

import { Pager } from '@/components/ui/Pager';

export interface PostSelection {
  /** The posts in the order of paging. They include `selectedPost`. */
  posts: readonly GlobePost[];
  hasMorePosts: boolean;
  selectedPost: GlobePost;
  ownPostId: string | null;
  selectPost(post: GlobePost): void;
}

interface PostPagerProps {
  selection: PostSelection;
  pageOverlap?: number;
  renderPost(post: GlobePost): ReactNode;
}

export function getSelectedIndex({ posts, selectedPost }: PostSelection): number {
  return posts.findIndex(({ id }) => id === selectedPost.id);
}

export function PostPager({ selection, pageOverlap, renderPost }: PostPagerProps): ReactNode {
  const { posts, selectPost } = selection;
  return (
    <Pager
      index={getSelectedIndex(selection)}
      minIndex={0}
      maxIndex={posts.length - 1}
      preloadsNeighbors
      pageOverlap={pageOverlap}
      onChange={index => posts[index] && selectPost(posts[index])}
      renderPage={index =>
        posts[index] && <Fragment key={posts[index].id}>{renderPost(posts[index])}</Fragment>
      }
    />
  );
}
