import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { PermissionSheet } from './PermissionSheet';
import { listSources, SOURCE_ICONS } from './picker-sources';
import { RecoveredPhotoSheet } from './RecoveredPhotoSheet';
import { RefusalSheet } from './RefusalSheet';
import type { FilePicker } from './use-file-picker';

interface FilePickerSheetsProps {
  picker: FilePicker;
  /** The heading of the sheet of sources. */
  title: string;
  /** Listed after the sources, such as "Remove photo". */
  extraActions?: SheetAction[];
}

export function FilePickerSheets({
  picker,
  title,
  extraActions = [],
}: FilePickerSheetsProps): ReactElement {
  const { t } = useTranslation();
  const sourceActions = listSources(picker.kinds).map((source) => ({
    label: t(`picker.sources.${source}`),
    icon: SOURCE_ICONS[source],
    onPress: () => picker.pickFromSource(source),
  }));

  return (
    <>
      <ActionSheet
        isOpen={picker.sheet?.name === 'sources'}
        onClose={picker.closeSheet}
        title={title}
        actions={[...sourceActions, ...extraActions]}
      />
      <PermissionSheet picker={picker} />
      <RecoveredPhotoSheet picker={picker} />
      <RefusalSheet picker={picker} />
    </>
  );
}
