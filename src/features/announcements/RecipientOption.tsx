import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { mergeClasses } from '@/lib/class-names';
import type { User } from '@/services/generated/api';

interface RecipientOptionProps {
  student: Pick<User, 'fullName' | 'photoKey'>;
  isChecked: boolean;
  onPress(): void;
}

export function RecipientOption({
  student,
  isChecked,
  onPress,
}: RecipientOptionProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={student.fullName}
      aria-checked={isChecked}
      onPress={onPress}
      className={mergeClasses('active:opacity-60', isChecked ? 'bg-primary-subtle' : 'bg-card')}
    >
      <ListRow
        title={student.fullName}
        leading={<Avatar person={student} size={36} />}
        trailing={
          <Icon
            icon={isChecked ? CircleCheck : Circle}
            size={24}
            color={isChecked ? 'primary' : 'muted-foreground'}
          />
        }
      />
    </Pressable>
  );
}
