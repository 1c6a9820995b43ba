import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldConflict } from '@/offline/conflicts/update-conflicts';
import type { QueuedMutation } from '@/offline/mutations/mutation';
import { ChoiceButtons } from './ChoiceButtons';
import { FieldValue } from './FieldValue';
import { ValuePanel } from './ValuePanel';

export interface FieldConflictProps {
  edit: QueuedMutation;
  conflict: FieldConflict;
  /** Resolves to false when the decision could not be stored. */
  onResolve(value: unknown): Promise<boolean>;
}

export function ValueConflict({
  edit: { payload },
  conflict: { field, savedValue, ownValue },
  onResolve,
}: FieldConflictProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ValuePanel label={t('conflicts.savedValue')}>
        <FieldValue field={field} value={savedValue} payload={payload} />
      </ValuePanel>
      <ValuePanel label={t('conflicts.ownValue')}>
        <FieldValue field={field} value={ownValue} payload={payload} />
      </ValuePanel>
      <ChoiceButtons
        onSelectOwn={() => onResolve(ownValue)}
        onSelectSaved={() => onResolve(savedValue)}
      />
    </>
  );
}
