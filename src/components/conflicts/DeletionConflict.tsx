import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  confirmDeletion,
  listAddedChildren,
  listChangedFields,
  type ChildRecord,
  type ConfirmedState,
} from '@/offline/conflicts/deletion-conflicts';
import { useSession } from '@/session/session-context';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ComparedText } from './ComparedText';
import { getFieldLabel, isTextField } from './conflict-fields';
import { ConflictHeader } from './ConflictHeader';
import { FieldValue } from './FieldValue';
import type { ConflictProps } from './UpdateConflict';
import { useResolveConflict } from './use-resolve-conflict';
import { ValuePanel } from './ValuePanel';

/** Asks again for a deletion, and shows what its first confirmation did not describe. */
export function DeletionConflict({ edit, title, recordName: name }: ConflictProps): ReactElement {
  const { t } = useTranslation();
  const { mutationQueue } = useSession();
  const resolveConflict = useResolveConflict(edit);
  const { currentRecord } = edit;
  const payload = edit.payload as ConfirmedState;
  const addedChildren = listAddedChildren(payload, currentRecord);
  const describeChild = (child: ChildRecord): string =>
    child.type === 'portfolio'
      ? t('conflicts.portfolioEntry')
      : (child.title ?? t('conflicts.untitledChild'));

  return (
    <>
      <ConflictHeader
        title={title}
        description={
          name
            ? t('conflicts.namedDeletionDescription', { name })
            : t('conflicts.deletionDescription')
        }
      />
      {addedChildren.length > 0 && (
        <ValuePanel label={t('conflicts.addedChildren')}>
          {addedChildren.map((child) => (
            <Text key={child.id} variant="label">
              {describeChild(child)}
            </Text>
          ))}
        </ValuePanel>
      )}
      {listChangedFields(payload, currentRecord).map((field) => (
        <ValuePanel
          key={field}
          label={t('conflicts.savedField', { field: getFieldLabel(field, payload) })}
        >
          {isTextField(field) ? (
            <ComparedText
              text={String(currentRecord[field] ?? '')}
              otherText={String(payload.expectedValues?.[field] ?? '')}
            />
          ) : (
            <FieldValue field={field} value={currentRecord[field]} payload={payload} />
          )}
        </ValuePanel>
      ))}
      <View className="gap-3">
        <Button
          label={t('conflicts.keepRecord')}
          onPress={() => mutationQueue.discardMutation(edit)}
        />
        <Button
          variant="danger"
          label={t('conflicts.deleteAnyway')}
          onPress={() => resolveConflict(confirmDeletion(payload, currentRecord))}
        />
      </View>
    </>
  );
}
