import { commonStrings, offerStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StepList } from '@/components/ui/StepList';
import { useServices } from '@/hooks/app/useServices';

const strings = offerStrings.widget;

/** Lists the steps that add the widget on this platform. */
export function WidgetSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { platform } = useServices().appInfo;
  return (
    <Sheet isOpen={isOpen} title={strings.sheetTitle} body={strings.sheetBody} onClose={onClose}>
      <StepList steps={strings.steps[platform]} />
      <Button label={commonStrings.done} variant="tinted" className="mt-1" onPress={onClose} />
    </Sheet>
  );
}
