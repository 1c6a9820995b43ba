import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorToast } from '@/hooks/use-error-toast';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Message } from '../ui/Message';
import { Sheet } from '../ui/Sheet';
import { Switch } from '../ui/Switch';
import { useReminderSetting } from './use-reminder-setting';

/** The reminders switch, as a row of a `ListGroup`. It explains a refused permission. */
export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { status, enableReminders, disableReminders, openSettings } = useReminderSetting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('schedule.reminders.title');
  const deniedTitle = t('schedule.reminders.deniedTitle');

  function handleEnable(): void {
    enableReminders().then((isGranted) => setIsSheetOpen(!isGranted), showError);
  }

  function handleDisable(): void {
    setIsSheetOpen(false);
    disableReminders().catch(showError);
  }

  function handleOpenSettings(): void {
    setIsSheetOpen(false);
    openSettings().catch(showError);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={t(`schedule.reminders.${status === 'blocked' ? 'blockedHint' : 'hint'}`)}
        leading={<Icon icon={status === 'blocked' ? BellOff : Bell} />}
        control={
          <Switch
            label={title}
            value={status === 'on'}
            onChange={(isOn) => (isOn ? handleEnable() : handleDisable())}
          />
        }
      />
      <Sheet isOpen={isSheetOpen} onClose={handleDisable} title={deniedTitle} isTitleHidden>
        <Message
          icon={BellOff}
          tone="warning"
          title={deniedTitle}
          description={t('schedule.reminders.deniedDescription')}
        />
        <View className="gap-3">
          <Button label={t('picker.openSettings')} onPress={handleOpenSettings} />
          <Button variant="tinted" label={t('schedule.reminders.notNow')} onPress={handleDisable} />
        </View>
      </Sheet>
    </>
  );
}
