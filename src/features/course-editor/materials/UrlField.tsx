import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import { normalizeLinkUrl, parseYouTubeUrl } from '@server/features/materials/links.rules';
import { MATERIAL_LIMITS } from '@server/features/materials/materials.rules';
import { createTextRules } from '../field-rules';
import type { MaterialValues } from './use-material-form';

interface UrlFieldProps {
  control: Control<MaterialValues>;
  type: 'link' | 'video';
  onSubmit(): void;
}

/** An address that is confirmed as soon as it is one that the server accepts. */
export function UrlField({ control, type, onSubmit }: UrlFieldProps): ReactElement {
  const { t } = useTranslation();
  const input = useWatch({ control, name: 'url' });
  const { label, placeholder, invalid } = t(`staff.material.url.${type}`, { returnObjects: true });

  function describeTarget(value: string): string | null {
    if (type === 'link') {
      const url = normalizeLinkUrl(value);
      return url && t('staff.material.linkRecognised', { host: new URL(url).hostname });
    }
    const video = parseYouTubeUrl(value);
    if (!video) return null;
    return video.startSeconds > 0
      ? t('staff.material.videoRecognisedFrom', { time: formatPlaybackTime(video.startSeconds) })
      : t('staff.material.videoRecognised');
  }

  function validateUrl(value: string): string | undefined {
    const url = describeTarget(value) && normalizeLinkUrl(value);
    return url ? createTextRules(MATERIAL_LIMITS.url).validate(url) : invalid;
  }

  const target = describeTarget(input);
  return (
    <>
      <FormTextField
        control={control}
        name="url"
        rules={{ validate: validateUrl }}
        label={label}
        placeholder={placeholder}
        hint={target ? undefined : invalid}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      {target && <Notice tone="primary" icon={CircleCheck} message={target} />}
    </>
  );
}
