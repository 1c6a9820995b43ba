import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnrollmentStatus } from '@/services/generated/api';
import { Badge } from './ui/Badge';

const BADGE_PROPS = {
  applied: { tone: 'warning', icon: Clock },
  active: { tone: 'primary', icon: BookOpen },
  rejected: { tone: 'danger', icon: CircleX },
  withdrawn: { tone: 'neutral', icon: CircleMinus },
  completed: { tone: 'primary', icon: CircleCheck },
} as const;

export function EnrollmentBadge({ status }: { status: EnrollmentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.enrollmentStatus.${status}`)} {...BADGE_PROPS[status]} />;
}
