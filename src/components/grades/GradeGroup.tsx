import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useSeenRecords } from '@/hooks/use-seen-records';
import type { AcademicRecord } from '@/services/generated/api';
import { ListGroup } from '../ui/ListGroup';
import { GradeRow } from './GradeRow';

interface GradeGroupProps {
  records: AcademicRecord[];
  header?: ReactElement;
}

/** The student's grades with their full remarks. Showing them marks them as seen. */
export function GradeGroup({ records, header }: GradeGroupProps): ReactElement {
  const isFocused = useIsFocused();
  const { isUnseen, markSeen } = useSeenRecords();
  // The first render's result keeps a new grade marked for the whole visit.
  const [wasUnseen] = useState(() => isUnseen);

  useEffect(() => {
    if (isFocused) records.forEach(markSeen);
  }, [isFocused, records, markSeen]);

  return (
    <ListGroup>
      {header}
      {records.map((record) => (
        <GradeRow key={record.id} record={record} isNew={wasUnseen(record)} />
      ))}
    </ListGroup>
  );
}
