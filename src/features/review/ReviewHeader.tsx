import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Submission } from '@/services/generated/api';
import type { ReviewTarget } from './queries/review-target';

interface ReviewHeaderProps {
  submission: Submission;
  target: ReviewTarget;
  sequence: ReviewTarget[];
  versionCount: number;
}

export function ReviewHeader({
  submission: { studentName, milestoneTitle, version, returnedAt },
  target,
  sequence,
  versionCount,
}: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const position = { position: sequence.indexOf(target) + 1, total: sequence.length };
  const subtitle = joinDetails([
    sequence.length > 1 && t('review.position', position),
    versionCount > 1 && t('review.version', { version }),
    returnedAt ? t('review.returnedOn', { date: formatDate(returnedAt) }) : t('review.notReturned'),
    sequence.length === 1 && milestoneTitle,
  ]);

  return (
    <ScreenHeader
      title={studentName}
      subtitle={upperFirst(subtitle)}
      actions={
        <>
          {!isOnline && (
            <View accessible role="img" aria-label={t('sync.offline')}>
              <Icon icon={CloudOff} color="warning" />
            </View>
          )}
          {versionCount > 1 && (
            <IconButton
              icon={Columns2}
              label={t('review.compare')}
              onPress={() => navigation.navigate('ReviewComparison', target)}
            />
          )}
        </>
      }
    />
  );
}
