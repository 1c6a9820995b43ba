import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './use-toast';

/** Returns a function that opens a URL in another app, and shows a toast on failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t('materials.link.openFailed') }));
  };
}
