import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { WorkThumbnail } from '@/components/projects/WorkThumbnail';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { PortfolioSummary } from '@/services/generated/api';

export function SharedPortfolioCard({ portfolio }: { portfolio: PortfolioSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownerId, owner, title, itemIds, previewItems } = portfolio;

  return (
    <Card className="gap-3 p-3" onPress={() => navigation.navigate('SharedPortfolio', { ownerId })}>
      {previewItems.length > 0 && (
        <View aria-hidden className="-mx-1 flex-row">
          {previewItems.map((item) => (
            <View key={item.id} className="w-1/3 px-1">
              <WorkThumbnail item={item} isTemporary />
            </View>
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-3 pr-1">
        <Avatar person={owner} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {owner.fullName}
          </Text>
          <Text variant="caption" color="muted-foreground" numberOfLines={3}>
            {joinDetails([title, t('portfolio.shared.itemCount', { count: itemIds.length })])}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </View>
    </Card>
  );
}
