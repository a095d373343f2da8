import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

interface DeleteSubmissionDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteSubmissionDialog(props: DeleteSubmissionDialogProps): ReactNode {
  return (
    <ConfirmDialog
      {...props}
      title="Delete this thought?"
      description="Its perspectives go with it, saved ones too. This cannot be undone."
      confirmLabel="Delete"
    />
  );
}
