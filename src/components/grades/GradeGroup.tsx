import { useState, type ReactElement } from 'react';
import { useUnreadNotifications } from '@/queries/notifications/notifications';
import { useMarkSubjectRead } from '@/queries/notifications/read-state';
import type { AcademicRecord } from '@/services/generated/api';
import { ListGroup } from '../ui/ListGroup';
import { GradeRow } from './GradeRow';

interface GradeGroupProps {
  records: AcademicRecord[];
  header?: ReactElement;
}

/** The student's grades with their full remarks. Showing them marks them as read. */
export function GradeGroup({ records, header }: GradeGroupProps): ReactElement {
  // A saved grade can be older than its notification, which must then stay unread.
  const unreadIds = useUnreadNotifications()
    .flatMap(({ academicRecord }) => academicRecord ?? [])
    .filter(({ id, grade, remarks }) =>
      records.some(
        (record) => record.id === id && record.grade === grade && record.remarks === remarks,
      ),
    )
    .map(({ id }) => id);
  useMarkSubjectRead(...unreadIds);
  // A new grade stays marked for the whole visit.
  const [newIds, setNewIds] = useState(unreadIds);
  if (unreadIds.some((id) => !newIds.includes(id))) setNewIds([...newIds, ...unreadIds]);

  return (
    <ListGroup>
      {header}
      {records.map((record) => (
        <GradeRow key={record.id} record={record} isNew={newIds.includes(record.id)} />
      ))}
    </ListGroup>
  );
}
