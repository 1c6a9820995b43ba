import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { FixedColumn, type FixedColumnProps } from './FixedColumn';
import { MAX_TABLE_FONT_SCALE, type TableLayout } from './use-table-layout';

const TEXT_PROPS = {
  color: 'muted-foreground',
  maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE,
} as const;

interface TableHeaderProps {
  layout: TableLayout;
  /** The list centres its own indicators in the table's full width, which can be off the screen. */
  isLoading: boolean;
}

const CornerCell = memo(function CornerCell({
  isLoading,
  ...columnProps
}: FixedColumnProps & { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FixedColumn {...columnProps}>
      <View className="flex-1 flex-row items-center gap-2 pl-3.5">
        <Text variant="overline" {...TEXT_PROPS}>
          {t('roster.student.title')}
        </Text>
        {isLoading && <Spinner />}
      </View>
    </FixedColumn>
  );
});

export function TableHeader({ layout, isLoading }: TableHeaderProps): ReactElement {
  return (
    <View className="flex-row border-b border-border" style={{ height: layout.headerHeight }}>
      <CornerCell width={layout.nameWidth} scrollX={layout.scrollX} isLoading={isLoading} />
      <View style={{ width: layout.skippedWidth }} />
      {layout.mountedAssessments.map(({ key, title }) => (
        <View key={key} className="justify-center" style={{ width: layout.columnWidth }}>
          <Text
            role="heading"
            variant="badge"
            numberOfLines={3}
            className="text-center font-semibold text-[0.6875rem] leading-[0.875rem]"
            {...TEXT_PROPS}
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}
