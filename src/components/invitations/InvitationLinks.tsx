import { useNavigation } from '@react-navigation/native';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation } from '@/services/generated/api';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const MAX_NAME_COUNT = 5;

interface InvitationLinksProps {
  courseId: string;
  invitations: Invitation[];
}

export function InvitationLinks({ courseId, invitations }: InvitationLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = invitations
    .slice(0, MAX_NAME_COUNT)
    .map(({ fullName, email }) => fullName ?? email);
  return (
    <ListGroup>
      <ListRow
        title={t('people.classList.title')}
        subtitle={t('people.classList.summary')}
        leading={<IconTile icon={UserRoundPlus} />}
        hasChevron
        onPress={() => navigation.navigate('InviteStudents', { courseId })}
      />
      {invitations.length > 0 && (
        <ListRow
          title={t('people.invitations.unansweredCount', { count: invitations.length })}
          leading={<IconTile icon={MailQuestionMark} tone="warning" />}
          hasChevron
          onPress={() => navigation.navigate('CourseInvitations', { courseId })}
        >
          <Text variant="caption" color="muted-foreground" numberOfLines={1}>
            {names.join(', ')}
          </Text>
        </ListRow>
      )}
    </ListGroup>
  );
}
