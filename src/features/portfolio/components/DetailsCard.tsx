import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow, useIsShortWindow } from '@/hooks/use-window-size';
import { useEnqueueMutation, useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Portfolio } from '@/services/generated/api';
import { normalizeLine } from '@server/http/validation.rules';
import {
  DETAILS_RECORD_ID,
  setPortfolioVisibility,
  VISIBILITY_RECORD_ID,
} from '../queries/portfolio.mutations';
import { PageStack } from './PageStack';

function SharingRow({ visibility }: Pick<Portfolio, 'visibility'>): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const isSynced = useSyncStatus(VISIBILITY_RECORD_ID) === 'synced';
  const hasIcon = !useIsNarrowWindow();
  const isShared = visibility === 'institute';

  return (
    <ListRow
      title={t('portfolio.sharing.label')}
      subtitle={t(`portfolio.sharing.${isSynced ? 'synced' : 'unsent'}.${visibility}`)}
      leading={
        hasIcon && (
          <IconTile icon={isShared ? Users : Lock} tone={isShared ? 'primary' : 'neutral'} />
        )
      }
      control={
        <Switch
          label={t('portfolio.sharing.label')}
          value={isShared}
          onChange={(isOn) =>
            enqueueMutation(setPortfolioVisibility, {
              changes: { visibility: isOn ? 'institute' : 'private' },
              expectedValues: { visibility },
            })
          }
        />
      }
    />
  );
}

export function DetailsCard({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();

  return (
    <ListGroup>
      {!isShortWindow && portfolio.items.length > 0 && <PageStack portfolio={portfolio} />}
      <Pressable
        role="button"
        accessibilityHint={t('portfolio.details.edit')}
        onPress={() => navigation.navigate('PortfolioDetails')}
        className="gap-0.5 px-4 py-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <Text variant="heading" numberOfLines={3} className="min-w-0 flex-1">
            {portfolio.title}
          </Text>
          <Icon icon={Pencil} size={18} color="muted-foreground" />
        </View>
        <Text variant="caption" color="muted-foreground" numberOfLines={2}>
          {normalizeLine(portfolio.bio ?? '') || t('portfolio.details.bioPlaceholder')}
        </Text>
        <SyncMark recordId={DETAILS_RECORD_ID} className="mt-1" />
      </Pressable>
      <SharingRow visibility={portfolio.visibility} />
    </ListGroup>
  );
}
