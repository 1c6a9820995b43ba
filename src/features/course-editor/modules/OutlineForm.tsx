import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Course } from '@/services/generated/api';
import { FormScreen } from '../components/FormScreen';
import { parseOutline } from './parse-outline';
import { ProgressImpactNotice } from './ProgressImpactNotice';
import { MAX_MODULE_COUNT, useOutlineForm, validateOutline } from './use-outline-form';

export function OutlineForm({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const { form, restoredDraft, submission } = useOutlineForm(course);
  const text = useWatch({ control: form.control, name: 'text' });
  const { modules, skippedLines } = useMemo(() => parseOutline(text), [text]);

  return (
    <FormScreen
      title={t('staff.outline.title')}
      subtitle={course.title}
      submitLabel={t('staff.outline.submit', { count: modules.length })}
      submission={submission}
    >
      <DraftNotice draft={restoredDraft} />
      <FormTextField
        control={form.control}
        name="text"
        rules={{ validate: validateOutline }}
        label={t('staff.outline.label')}
        placeholder={t('staff.outline.placeholder')}
        hint={t('staff.outline.hint')}
        multiline
        className="max-h-48 min-h-36"
      />
      {skippedLines.length > 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          message={t('staff.outline.skipped', { text: skippedLines.join(' ') })}
        />
      )}
      {modules.length > 0 && (
        <ListGroup>
          {modules.slice(0, MAX_MODULE_COUNT).map(({ title, summary }, index) => (
            <ListRow
              key={index}
              title={title}
              subtitle={summary}
              leading={<Badge tone="primary" label={String(index + 1)} />}
            />
          ))}
        </ListGroup>
      )}
      <ProgressImpactNotice course={course} />
    </FormScreen>
  );
}
