import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import logo from '@assets/artwork/logo.webp';
import { Text } from './Text';

export function Logo(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Image source={logo} accessibilityLabel="" style={{ width: 38, height: 38 }} />
      <Text variant="heading">{t('common.appName')}</Text>
    </View>
  );
}
