import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConflictingMutation } from '@/offline/conflicts/handle-conflict';
import { Button } from '../ui/Button';
import { ConflictSheet } from './ConflictSheet';

export function ReviewConflictButton({ edit }: { edit: ConflictingMutation }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        className="grow"
        variant="tinted"
        size="small"
        label={t('conflicts.review')}
        onPress={() => setIsOpen(true)}
      />
      <ConflictSheet edit={isOpen ? edit : undefined} onClose={() => setIsOpen(false)} />
    </>
  );
}
