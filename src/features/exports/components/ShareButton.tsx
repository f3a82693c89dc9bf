import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { DocumentList } from './DocumentList';
import { IconButton } from '../../../shared/ui/IconButton';
import { Sheet } from '../../../shared/ui/Sheet';
import type { DocumentKind } from '../domain/documents';

interface ShareButtonProps {
  projectId: string;
  documents: readonly DocumentKind[];
}

/** A header action that offers the given documents. Closing its sheet abandons a download. */
export function ShareButton(props: ShareButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton icon={Share} label="Share" onPress={() => setIsOpen(true)} />
      <Sheet title="Share" isOpen={isOpen} onClose={closeSheet}>
        <DocumentList {...props} onShared={closeSheet} />
      </Sheet>
    </>
  );
}
