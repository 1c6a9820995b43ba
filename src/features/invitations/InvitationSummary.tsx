import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '@/components/forms/FormHeading';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/lib/dates';
import type { InvitationPreview } from '@/services/generated/api';

export function InvitationSummary({ invitation }: { invitation: InvitationPreview }): ReactElement {
  const { t } = useTranslation();
  const { course, email, inviterName, hasAccount } = invitation;
  const sentences = [
    inviterName && t('people.link.from', { name: inviterName }),
    t(hasAccount ? 'people.link.existingAccount' : 'people.link.newAccount'),
  ];
  return (
    <>
      <FormHeading
        title={t(course ? 'people.link.courseTitle' : 'people.link.staffTitle')}
        description={sentences.filter(Boolean).join(' ')}
      />
      {course && (
        <ListGroup>
          <ListRow
            title={course.title}
            subtitle={t('staff.console.intake', { date: formatDate(course.intakeDate) })}
            leading={<IconTile icon={GraduationCap} tone={course.discipline} />}
          />
        </ListGroup>
      )}
      <Notice tone="primary" icon={UserRound} message={t('people.link.recipient', { email })} />
    </>
  );
}
