import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCourseAnnouncements } from '@/queries/announcements/announcements';
import { MAX_FONT_SCALES, useIsLargeText } from '@/theme/font-scaling';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** Opens a course's announcements. Hidden when it has none. */
export function CourseAnnouncementsRow({ courseId }: { courseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // With large text, the icon would break the one-word title.
  const hasIcon = !useIsLargeText();
  const latest = useCourseAnnouncements(courseId).data?.[0];
  if (!latest) return null;

  return (
    <ListGroup>
      <ListRow
        title={t('announcements.title')}
        leading={hasIcon && <IconTile icon={Megaphone} />}
        hasChevron
        onPress={() => navigation.navigate('Announcements', { courseId })}
      >
        <Text
          variant="caption"
          color="muted-foreground"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.row}
        >
          {latest.body}
        </Text>
      </ListRow>
    </ListGroup>
  );
}
