import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';

interface RosterEmptyStateProps {
  hasStudents: boolean;
  isPublished: boolean;
  onClearSearch(): void;
}

export function RosterEmptyState({
  hasStudents,
  isPublished,
  onClearSearch,
}: RosterEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return hasStudents ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('roster.students.noMatchTitle')}
      description={t('roster.students.noMatchDescription')}
      action={{
        variant: 'tinted',
        size: 'small',
        label: t('roster.students.showAll'),
        onPress: onClearSearch,
      }}
    />
  ) : (
    <EmptyState
      icon={UsersRound}
      title={t('roster.students.emptyTitle')}
      description={t(
        isPublished ? 'roster.students.emptyDescription' : 'roster.students.emptyDraftDescription',
      )}
    />
  );
}
