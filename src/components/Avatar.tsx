import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { TONES, type Tone } from '@/theme/tones';
import { StoredImage } from './StoredImage';
import { Text } from './ui/Text';

const AVATAR_TONES: Tone[] = ['interior', 'warning', 'fashion', 'primary'];

function getInitials(fullName: string): string {
  const letters = fullName.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

interface AvatarProps {
  person: { fullName: string; photoKey?: string | null };
  size?: number;
  hasRing?: boolean;
}

export function Avatar({
  person: { fullName, photoKey },
  size = 44,
  hasRing,
}: AvatarProps): ReactElement {
  const { color, backgroundClass } =
    TONES[AVATAR_TONES[fullName.length % AVATAR_TONES.length] ?? 'primary'];
  const [loadedPhotoKey, setLoadedPhotoKey] = useState('');
  // They would show through a transparent photo.
  const hasInitials = photoKey !== loadedPhotoKey;

  return (
    <View
      aria-hidden
      className={mergeClasses(
        'self-center rounded-full',
        hasRing && 'border-2 border-progress p-0.5',
      )}
    >
      <View
        className={mergeClasses(
          'items-center justify-center overflow-hidden rounded-full',
          backgroundClass,
        )}
        style={{ width: size, height: size }}
      >
        {hasInitials && (
          <Text
            variant="subheading"
            color={color}
            allowFontScaling={false}
            style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
          >
            {getInitials(fullName)}
          </Text>
        )}
        {photoKey ? (
          <StoredImage
            fileKey={photoKey}
            variant="thumbnail"
            onLoad={() => setLoadedPhotoKey(photoKey)}
          />
        ) : null}
      </View>
    </View>
  );
}
