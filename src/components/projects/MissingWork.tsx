import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../layout/EmptyState';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';

/** Replaces the screen of an item that no longer exists. */
export function MissingWork(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState title={t('errors.not_found')} />
    </Screen>
  );
}
