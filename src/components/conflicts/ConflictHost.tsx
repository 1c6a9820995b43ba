import { useState, type ReactElement } from 'react';
import { hasConflict } from '@/offline/conflicts/handle-conflict';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { ConflictSheet } from './ConflictSheet';

/** Opens each conflict over whichever screen is shown. A dismissed one returns at the next start. */
export function ConflictHost(): ReactElement {
  // Each refusal has its own `currentRecord`, so a dismissed edit that is sent again reopens.
  const [dismissedRecords, setDismissedRecords] = useState<object[]>([]);
  const edits = useUnsentEdits().filter(hasConflict);

  return (
    <ConflictSheet
      edit={edits.find(({ currentRecord }) => !dismissedRecords.includes(currentRecord))}
      onClose={() => setDismissedRecords(edits.map(({ currentRecord }) => currentRecord))}
    />
  );
}
