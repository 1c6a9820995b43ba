import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import type { FilePicker } from './use-file-picker';

export function RefusalSheet({
  picker: { sheet, closeSheet },
}: {
  picker: FilePicker;
}): ReactElement {
  const { t } = useTranslation();
  const refusals = sheet?.name === 'refusals' ? sheet.refusals : [];

  return (
    <Sheet isOpen={refusals.length > 0} onClose={closeSheet} title={t('picker.refusalTitle')}>
      <ListGroup>
        {refusals.map(({ name, reason }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={reason}
            leading={<IconTile icon={FileX} tone="danger" />}
          />
        ))}
      </ListGroup>
      <Button variant="muted" label={t('common.close')} onPress={closeSheet} />
    </Sheet>
  );
}
