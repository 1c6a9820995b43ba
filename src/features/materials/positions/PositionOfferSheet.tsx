import { t } from 'i18next';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import type { MaterialType } from '@/services/generated/api';

interface PositionOfferSheetProps {
  type: MaterialType;
  /** Null closes the sheet. */
  position: number | null;
  onAccept(position: number): void;
  onClose(): void;
}

function formatPosition(type: MaterialType, position: number): string {
  if (type === 'pdf') return t('materials.positionOffer.page', { pageNumber: position });
  return type === 'video' ? formatPlaybackTime(position) : `${Math.floor(position * 100)}%`;
}

/** Offers the position that another phone saved after the one at which the material opened. */
export function PositionOfferSheet({
  type,
  position,
  onAccept,
  onClose,
}: PositionOfferSheetProps): ReactElement {
  const values = { position: formatPosition(type, position ?? 0) };
  return (
    <ConfirmSheet
      isOpen={position !== null}
      onClose={onClose}
      icon={Smartphone}
      tone="primary"
      title={t('materials.positionOffer.title')}
      description={t('materials.positionOffer.description', values)}
      confirmLabel={t('materials.positionOffer.accept', values)}
      cancelLabel={t('materials.positionOffer.decline')}
      onConfirm={() => onAccept(position ?? 0)}
    />
  );
}
