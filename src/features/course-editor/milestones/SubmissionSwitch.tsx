import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import type { MilestoneValues } from './use-milestone-form';

export function SubmissionSwitch({ control }: { control: Control<MilestoneValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'requiresSubmission' });
  const label = t('staff.milestone.requiresSubmission');
  return (
    <ListGroup>
      <ListRow
        title={label}
        subtitle={t('staff.milestone.requiresSubmissionHint')}
        control={<Switch label={label} value={field.value} onChange={field.onChange} />}
      />
    </ListGroup>
  );
}
