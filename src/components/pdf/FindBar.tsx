import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MatchDirection } from '@/device/pdf-protocol';
import { BottomBar } from '../layout/BottomBar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { FindState } from './use-pdf-viewer';

interface FindBarProps {
  state: FindState;
  onGoToMatch(direction: MatchDirection): void;
}

export function FindBar({ state, onGoToMatch }: FindBarProps): ReactElement {
  const { t } = useTranslation();
  const hasMatches = state.status === 'found';

  return (
    <BottomBar className="min-h-[66px] flex-row items-center gap-2">
      <View accessible role="status" aria-live="polite" className="flex-1">
        <Text variant="label">
          {hasMatches ? t('pdf.find.found', state) : t(`pdf.find.${state.status}`)}
        </Text>
        {(hasMatches || state.status === 'noText' || state.status === 'notHighlighted') && (
          <Text variant="caption" color="muted-foreground">
            {hasMatches ? t('pdf.find.matchPage', state) : t(`pdf.find.${state.status}Description`)}
          </Text>
        )}
      </View>
      {hasMatches && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('pdf.find.previous')}
            onPress={() => onGoToMatch('previous')}
          />
          <IconButton
            icon={ChevronDown}
            label={t('pdf.find.next')}
            onPress={() => onGoToMatch('next')}
          />
        </>
      )}
    </BottomBar>
  );
}
