import { GLOBE_REPORT_REASONS } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { ReportSheet } from '@/components/ui/ReportSheet';
import { useReportPost } from '@/hooks/globe/useReports';

interface PostReportSheet {
  reportSheet: ReactNode;
  openReport(postId: string): void;
}

/** The sheet keeps its own `postId`, so that it stays open when the post is withdrawn. */
export function useReportSheet(onReported?: () => void): PostReportSheet {
  const reportPost = useReportPost();
  const [{ postId, isOpen }, setSheet] = useState({ postId: '', isOpen: false });
  return {
    openReport: nextPostId => setSheet({ postId: nextPostId, isOpen: true }),
    reportSheet: (
      <ReportSheet
        isOpen={isOpen}
        {...globeStrings.reportSheet}
        reasons={GLOBE_REPORT_REASONS}
        onSubmit={reason => reportPost(postId, reason).then(onReported)}
        onClose={() => setSheet({ postId, isOpen: false })}
      />
    ),
  };
}
