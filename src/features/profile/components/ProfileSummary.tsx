import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { EmailText } from '@/components/EmailText';
import { RoleBadge } from '@/components/RoleBadge';
import { SyncMark } from '@/components/sync/SyncMark';
import { Text } from '@/components/ui/Text';
import { isLongTitle } from '@/components/layout/is-long-title';
import { PROFILE_RECORD_ID } from '@/queries/profile/profile.mutations';
import type { User } from '@/services/generated/api';
import { useFontScale } from '@/theme/font-scaling';

/** With less space beside the avatar, the name moves below it. */
const MIN_TEXT_WIDTH = 180;

export function ProfileSummary({ user }: { user: User }): ReactElement {
  const fontScale = useFontScale();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar person={user} size={76} hasRing />
        <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
          <Text variant={isLongTitle(user.fullName) ? 'subheading' : 'heading'}>
            {user.fullName}
          </Text>
          <EmailText email={user.email} />
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            <RoleBadge user={user} />
            <SyncMark recordId={PROFILE_RECORD_ID} />
          </View>
        </View>
      </View>
      {user.bio ? <Text color="muted-foreground">{user.bio}</Text> : null}
    </View>
  );
}
