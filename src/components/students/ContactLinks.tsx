import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { User } from '@/services/generated/api';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ContactLinkProps {
  icon: LucideIcon;
  text: string;
  label: string;
  url: string;
}

function ContactLink({ icon, text, label, url }: ContactLinkProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => openUrl(url)}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 py-2 active:opacity-60"
    >
      <Icon icon={icon} size={16} color="primary" />
      <Text variant="caption" color="primary" className="min-w-0 shrink font-semibold">
        {text}
      </Text>
    </Pressable>
  );
}

export function ContactLinks({ student: { email, phone } }: { student: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-4 px-1">
      <ContactLink
        icon={Mail}
        // A zero-width space lets a long address wrap at its punctuation.
        text={email.replace(/[.@]/g, '\u200b$&')}
        label={t('roster.contact.email', { email })}
        url={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}
      />
      {phone ? (
        <ContactLink
          icon={Phone}
          text={phone}
          label={t('roster.contact.phone', { phone })}
          url={`tel:${phone.replace(/[^+\d]/g, '')}`}
        />
      ) : null}
    </View>
  );
}
