import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { FixedColumn } from './FixedColumn';
import { MAX_TABLE_FONT_SCALE, type TableLayout } from './use-table-layout';

interface TableHeaderProps {
  layout: TableLayout;
  /** The list centres its own indicators in the table's full width, which can be off the screen. */
  isLoading: boolean;
}

export function TableHeader({ layout, isLoading }: TableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const textProps = {
    color: 'muted-foreground',
    maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE,
  } as const;

  return (
    <View className="flex-row border-b border-border" style={{ height: layout.headerHeight }}>
      <FixedColumn layout={layout}>
        <View className="flex-1 flex-row items-center gap-2 pl-3.5">
          <Text variant="overline" {...textProps}>
            {t('roster.student.title')}
          </Text>
          {isLoading && <Spinner />}
        </View>
      </FixedColumn>
      {layout.mountedAssessments.map(({ key, title }) => (
        <View key={key} className="justify-center" style={{ width: layout.columnWidth }}>
          <Text
            role="heading"
            variant="badge"
            numberOfLines={3}
            className="text-center font-semibold text-[0.6875rem] leading-[0.875rem]"
            {...textProps}
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}
