import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/hooks/use-preference';
import { appearancePreference } from '@/stores/preferences.store';
import type { Appearance } from '@/theme/ThemeProvider';
import { SettingsRow } from './SettingsRow';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const [appearance, saveAppearance] = usePreference(appearancePreference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('profile.appearance.title');
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SettingsRow
        icon={Moon}
        title={title}
        value={t(`profile.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title}>
        <Text color="muted-foreground" className="-mt-2">
          {t('profile.appearance.hint')}
        </Text>
        <SegmentedControl
          label={title}
          options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
          value={appearance}
          onChange={saveAppearance}
        />
        <Button variant="tinted" label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
