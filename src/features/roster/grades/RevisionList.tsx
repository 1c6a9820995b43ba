import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradeRow } from '@/components/grades/GradeRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import type { GradeRevision } from '@/services/generated/api';

export function RevisionList({ revisions }: { revisions: GradeRevision[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {revisions.map((revision) => (
        <View key={revision.id}>
          <GradeRow record={revision} />
          <Text variant="caption" color="warning" className="-mt-1 px-4 pb-4 font-semibold">
            {t(revision.isDeletion ? 'roster.history.deleted' : 'roster.history.changed', {
              name: revision.replacedByName ?? t('roster.history.formerStaff'),
              date: formatDate(revision.replacedAt),
            })}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
