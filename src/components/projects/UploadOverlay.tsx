import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { UploadState } from '@/queries/files/uploads';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Text, type TextProps } from '../ui/Text';

const STATUS_ICONS = {
  offline: CloudOff,
  queued: Clock,
  uploaded: Check,
  failed: RefreshCw,
  refused: CircleAlert,
};

/** A tile cannot grow with the text size. The viewer repeats its text in full. */
function OverlayText({ className, ...props }: TextProps): ReactElement {
  return (
    <Text
      variant="badge"
      color="on-media"
      maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
      numberOfLines={4}
      className={mergeClasses('text-center font-semibold', className)}
      {...props}
    />
  );
}

/** Covers a thumbnail with the state of its upload. */
export function UploadOverlay({ upload }: { upload: UploadState }): ReactElement {
  const { t } = useTranslation();
  const { status, label, percent, errorMessage } = upload;

  return (
    <View
      className={mergeClasses(
        'absolute inset-0 items-center justify-center gap-1 px-0.5 py-1.5',
        errorMessage ? 'bg-danger-scrim' : 'bg-scrim',
      )}
    >
      {status === 'uploading' ? (
        <ProgressRing percent={percent} label={label} size={52} color="on-media" trackColor="scrim">
          <OverlayText>{t('common.percent', { percent })}</OverlayText>
        </ProgressRing>
      ) : (
        <>
          <Icon icon={STATUS_ICONS[status]} size={22} color="on-media" />
          <OverlayText>{status === 'refused' ? errorMessage : label}</OverlayText>
        </>
      )}
      {status === 'failed' && <OverlayText className="underline">{t('common.retry')}</OverlayText>}
    </View>
  );
}
