import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon={X}
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={120}
      maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      frameClassName="min-h-[50px] rounded-full pl-4"
      className="px-2.5"
      leading={<Icon icon={Search} color="muted-foreground" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
