import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Palette from 'lucide-react-native/icons/palette';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/session/session-context';

const TILES = {
  profile: { icon: UserRound, tone: 'danger' },
  work: { icon: Palette, tone: 'danger' },
  study: { icon: GraduationCap, tone: 'danger' },
  phone: { icon: Smartphone, tone: 'danger' },
  teaching: { icon: GraduationCap, tone: 'primary' },
} as const;

const CONSEQUENCES_BY_ROLE = {
  student: ['profile', 'work', 'study', 'phone'],
  staff: ['profile', 'phone', 'teaching'],
} as const;

export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();
  const role = useSession().account?.role ?? 'student';
  return (
    <ListGroup>
      {CONSEQUENCES_BY_ROLE[role].map((name) => (
        <ListRow
          key={name}
          leading={<IconTile {...TILES[name]} />}
          title={t(`account.deletion.consequences.${name}.title`)}
          subtitle={t(`account.deletion.consequences.${name}.subtitle`)}
        />
      ))}
    </ListGroup>
  );
}
