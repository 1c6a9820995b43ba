import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLongTitle } from '../layout/is-long-title';
import { joinDetails } from '@/lib/join-details';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import type { Portfolio, PortfolioOwner } from '@/services/generated/api';
import { EmptyState } from '../layout/EmptyState';
import { QueryList } from '../layout/QueryList';
import { getWorkLabel, type DisplayedWork } from '../projects/displayed-work';
import { useColumnCount } from '../projects/use-column-count';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { groupIntoRows } from './showcase-rows';
import { ShowcaseItem } from './ShowcaseItem';

type PortfolioText = Pick<Portfolio, 'title' | 'bio'>;

interface IntroductionProps {
  portfolio: PortfolioText;
  owner: PortfolioOwner | undefined;
}

interface PortfolioShowcaseProps<Item> extends Pick<IntroductionProps, 'owner'> {
  query: SavedQuery<PortfolioText & { items: Item[] }>;
  errorTitle: string;
  /** For another user's work, whose owner can withdraw access. */
  isTemporary?: boolean;
  getProjectTitle?(item: Item): string | undefined;
  onPressItem(item: Item): void;
}

function Introduction({ portfolio: { title, bio }, owner }: IntroductionProps): ReactElement {
  const { t } = useTranslation();
  const programme = owner?.programmeInterest;

  return (
    <View className="gap-2">
      <Text variant="overline" color="primary">
        {joinDetails([owner?.fullName, programme && t(`portfolio.programme.${programme}`)])}
      </Text>
      <Text role="heading" variant={isLongTitle(title) ? 'title' : 'display'}>
        {title}
      </Text>
      {bio ? <Text color="muted-foreground">{bio}</Text> : null}
    </View>
  );
}

/** A portfolio as it is presented: in the student's preview, and to staff. */
export function PortfolioShowcase<Item extends DisplayedWork>({
  query,
  owner,
  errorTitle,
  isTemporary,
  getProjectTitle,
  onPressItem,
}: PortfolioShowcaseProps<Item>): ReactElement {
  const { t } = useTranslation();
  const portfolio = query.data;
  const items = portfolio?.items ?? [];
  const rows = useColumnCount(2) === 2 ? groupIntoRows(items) : items.map((item) => [item]);

  return (
    <QueryList
      query={{ ...query, data: portfolio && rows }}
      errorTitle={errorTitle}
      header={portfolio && <Introduction portfolio={portfolio} owner={owner} />}
      skeleton={
        <>
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-9 w-4/5" />
          <Skeleton className="aspect-[4/5] rounded-thumbnail" />
        </>
      }
      emptyState={
        <EmptyState icon={Images} title={t('portfolio.shared.pieceCount', { count: 0 })} />
      }
      keyExtractor={(row) => row.map(({ id }) => id).join()}
      renderItem={({ item: row }) => (
        <View className="flex-row gap-3 pb-5">
          {row.map((item) => (
            <ShowcaseItem
              key={item.id}
              item={item}
              label={getWorkLabel(item, items.indexOf(item))}
              projectTitle={getProjectTitle?.(item)}
              isTemporary={isTemporary}
              onPress={() => onPressItem(item)}
            />
          ))}
        </View>
      )}
    />
  );
}
