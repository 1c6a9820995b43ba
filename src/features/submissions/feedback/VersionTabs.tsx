import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Submission } from '@/services/generated/api';
import type { FeedbackSelection } from './use-feedback-selection';

const COMPARISON_VALUE = 'comparison';

interface VersionTabsProps {
  /** Newest first. */
  versions: Submission[];
  selection: FeedbackSelection;
}

/** Two versions are tabs. More are chips, newest first, with a choice of the one to compare. */
export function VersionTabs({ versions, selection }: VersionTabsProps): ReactElement | null {
  const { t } = useTranslation();
  const { version: current, comparedVersion, compareWith, selectVersion } = selection;
  const otherVersions = versions.filter(({ id }) => id !== current.id);
  const adjacentVersion =
    otherVersions.find(({ version }) => version < current.version) ?? otherVersions.at(-1);
  if (!adjacentVersion) return null;

  const options = versions.map(({ id, version }) => ({
    value: id,
    label: t('submissions.version', { version }),
  }));
  const comparisonOption = { value: COMPARISON_VALUE, label: t('submissions.feedback.compare') };
  const choiceProps = {
    label: t('submissions.feedback.versions'),
    value: comparedVersion ? COMPARISON_VALUE : current.id,
    onChange: (value: string) =>
      value === COMPARISON_VALUE ? compareWith(adjacentVersion.id) : selectVersion(value),
  };
  return (
    <View className="gap-2 px-5 pb-3">
      {versions.length === 2 ? (
        <SegmentedControl
          role="tab"
          {...choiceProps}
          options={[...[...options].reverse(), comparisonOption]}
        />
      ) : (
        <ChipGroup {...choiceProps} options={[comparisonOption, ...options]} />
      )}
      {comparedVersion && versions.length > 2 && (
        <ChipGroup
          label={t('submissions.feedback.compareWith')}
          options={otherVersions.map(({ id, version }) => ({
            value: id,
            label: t('submissions.feedback.withVersion', { version }),
          }))}
          value={comparedVersion.id}
          onChange={compareWith}
        />
      )}
    </View>
  );
}
