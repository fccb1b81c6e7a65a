import { QueryFallback } from '../feedback/QueryFallback';
import { RefreshErrorNotice } from '../feedback/RefreshErrorNotice';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** A scrolling screen whose `children` present `query`, with its fallback states and pull to refresh. */
export function QueryScreen({ query, children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollBody queries={[query]}>
        <RefreshErrorNotice query={query} />
        {query.data === undefined && <QueryFallback query={query} />}
        {children}
      </ScrollBody>
    </Screen>
  );
}
