import { exportStrings } from '@fernday/strings';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/StackScreen';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListGroup } from '@/components/ui/ListGroup';

interface ExportLayoutProps {
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function ExportLayout({ action, footer, children }: ExportLayoutProps): ReactNode {
  const { title, media, details, page, account } = exportStrings.contents;
  return (
    <StackScreen title={exportStrings.title} action={action}>
      {children}
      <ListGroup title={title}>
        <InfoRow icon={Images} iconColor="blue" {...media} />
        <InfoRow icon={NotebookPen} iconColor="orange" {...details} />
        <InfoRow icon={BookOpen} iconColor="green" {...page} />
        <InfoRow icon={UserRound} iconColor="purple" {...account} />
      </ListGroup>
      {footer}
    </StackScreen>
  );
}
