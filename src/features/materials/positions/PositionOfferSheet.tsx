import { t } from 'i18next';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Sheet } from '@/components/ui/Sheet';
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
  const title = t('materials.positionOffer.title');
  const values = { position: formatPosition(type, position ?? 0) };
  return (
    <Sheet isOpen={position !== null} onClose={onClose} title={title} isTitleHidden>
      <Message
        icon={Smartphone}
        tone="primary"
        title={title}
        description={t('materials.positionOffer.description', values)}
      />
      <View className="gap-3">
        <Button
          label={t('materials.positionOffer.accept', values)}
          onPress={() => onAccept(position ?? 0)}
        />
        <Button variant="outline" label={t('materials.positionOffer.decline')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
