import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tutor } from '@/services/generated/api';
import { Avatar } from './Avatar';
import { Text } from './ui/Text';

const MAX_AVATAR_COUNT = 4;

export function TutorSummary({ tutors }: { tutors: Tutor[] }): ReactElement | null {
  const { t } = useTranslation();
  if (tutors.length === 0) return null;
  return (
    <View accessible className="flex-row items-center gap-4">
      <View className="flex-row">
        {tutors.slice(0, MAX_AVATAR_COUNT).map((tutor) => (
          <View key={tutor.id} className="-mr-2 rounded-full border-2 border-background">
            <Avatar person={tutor} size={38} />
          </View>
        ))}
      </View>
      <View className="flex-1">
        <Text variant="caption" color="muted-foreground">
          {t('people.tutors.label', { count: tutors.length })}
        </Text>
        <Text variant="label">{tutors.map(({ fullName }) => fullName).join(', ')}</Text>
      </View>
    </View>
  );
}
