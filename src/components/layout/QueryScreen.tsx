import type { ReactElement } from 'react';
import { QueryState, type QueryStateProps } from './QueryState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

interface QueryScreenProps<Data> extends QueryStateProps<Data> {
  title?: string;
  subtitle?: string;
}

/** A pushed screen whose whole content is one `QueryState`, with pull to refresh. */
export function QueryScreen<Data>({
  title,
  subtitle,
  ...stateProps
}: QueryScreenProps<Data>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScreenScrollView onRefresh={stateProps.query.refetch}>
        <QueryState {...stateProps} />
      </ScreenScrollView>
    </Screen>
  );
}
