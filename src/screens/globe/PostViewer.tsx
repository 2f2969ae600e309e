import { GLOBE_REPORT_REASONS, type GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import { type ReactNode, useEffect, useState } from 'react';

import { ReportSheet } from '@/components/ui/ReportSheet';
import { useReportPost } from '@/hooks/globe/useReports';
import { useToast } from '@/hooks/ui/useToast';

import { PostPager } from './PostPager';
import { PostSheet } from './PostSheet';

interface PostViewerProps {
  /** The posts that the arrows step through. */
  posts: readonly GlobePost[];
  /** Null closes the viewer. */
  selectedPostId: string | null;
  onSelect(postId: string | null): void;
  onShowArea?(): void;
}

/** The sheet of the selected post, and the report sheet that it leads to. */
export function PostViewer({
  posts,
  selectedPostId,
  onSelect,
  onShowArea,
}: PostViewerProps): ReactNode {
  const { showToast } = useToast();
  const reportPost = useReportPost();
  const [isReporting, setIsReporting] = useState(false);
  const index = posts.findIndex(({ id }) => id === selectedPostId);
  const selectedPost = posts[index];

  // The last post stays while its sheet slides out and while it is being reported.
  const [post, setPost] = useState(selectedPost);
  if (selectedPost && selectedPost !== post) {
    setPost(selectedPost);
  }

  const isWithdrawn = selectedPostId !== null && !selectedPost;
  useEffect(() => {
    if (isWithdrawn) {
      onSelect(null);
      showToast(globeStrings.post.gone);
    }
  }, [isWithdrawn, onSelect, showToast]);

  function openReport(): void {
    onSelect(null);
    setIsReporting(true);
  }

  return (
    post && (
      <>
        <PostSheet
          isOpen={selectedPost !== undefined}
          post={post}
          pager={
            selectedPost &&
            posts.length > 1 && <PostPager posts={posts} index={index} onSelect={onSelect} />
          }
          onShowArea={onShowArea}
          onReport={openReport}
          onClose={() => onSelect(null)}
        />
        <ReportSheet
          isOpen={isReporting}
          {...globeStrings.reportSheet}
          reasons={GLOBE_REPORT_REASONS}
          onSubmit={reason => reportPost(post.id, reason)}
          onClose={() => setIsReporting(false)}
        />
      </>
    )
  );
}
