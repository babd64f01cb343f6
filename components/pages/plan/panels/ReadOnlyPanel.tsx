import type { ReactElement } from 'react';
import { Icon } from '@/components/common/Icon';
import { useDocument } from '@/components/pages/editor/useDocument';
import type { DocumentStatus } from '@/domain/document/schema';
import { PanelHint } from './PanelHint';

const REASONS: Record<DocumentStatus, string> = {
  draft: 'The customer has signed. Tap Edit in the document to change it.',
  issued: 'This document has been issued. Revise it to change the plan.',
  void: 'This document is void.',
};

export function ReadOnlyPanel(): ReactElement {
  const status = useDocument((document) => document.status);

  return (
    <PanelHint title="View only" detail={REASONS[status]}>
      <Icon name="lock-outline" color="textSecondary" />
    </PanelHint>
  );
}
