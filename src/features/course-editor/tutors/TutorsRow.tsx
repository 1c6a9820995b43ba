import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CourseContent } from '@/services/generated/api';
import { getTutorListId } from '../queries/tutors.mutations';
import { TutorPicker } from './TutorPicker';

export function TutorsRow({ content }: { content: CourseContent }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = content.tutors.map(({ fullName }) => fullName).join(', ');
  return (
    <>
      <ListRow
        title={t('people.tutors.title')}
        subtitle={names || t('people.tutors.none')}
        leading={<IconTile icon={UsersRound} tone={names ? 'primary' : 'warning'} />}
        hasChevron
        onPress={() => setIsOpen(true)}
      >
        <SyncMark recordId={getTutorListId(content.course.id)} className="mt-1 self-start" />
      </ListRow>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('people.tutors.title')}>
        <Text color="muted-foreground">{t('people.tutors.description')}</Text>
        <TutorPicker content={content} />
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
