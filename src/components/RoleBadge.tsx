import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@/services/generated/api';
import { Badge } from './ui/Badge';

const BADGE_TONES = {
  staff: 'primary',
  both: 'primary',
  fashion: 'fashion',
  interior: 'interior',
} as const;

export function RoleBadge({
  user,
}: {
  user: Pick<User, 'role' | 'programmeInterest'>;
}): ReactElement {
  const { t } = useTranslation();
  const variant = user.role === 'staff' ? 'staff' : (user.programmeInterest ?? 'both');
  return <Badge tone={BADGE_TONES[variant]} label={t(`profile.role.${variant}`)} />;
}
