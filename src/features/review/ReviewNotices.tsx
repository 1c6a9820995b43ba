import { StackActions, useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/use-is-online';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import type { Submission } from '@/services/generated/api';

interface ReviewNoticesProps {
  submission: Submission;
  versions: SavedQuery<Submission[]>;
}

export function ReviewNotices({ submission, versions }: ReviewNoticesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const latest = versions.data?.[0] ?? submission;

  return (
    <>
      {/* Offline, the header has an indicator instead, which leaves this space to the comments. */}
      {isOnline && (
        <SyncBanner hasRefreshError={versions.error !== null} onRetry={versions.refetch} />
      )}
      {latest.id !== submission.id && (
        <Notice
          tone="interior"
          icon={Layers}
          message={t('review.newerVersion', { version: latest.version })}
          detail={t('review.open')}
          onPress={() =>
            navigation.dispatch(StackActions.push('Review', { submissionId: latest.id }))
          }
        />
      )}
    </>
  );
}
