import QueryPlaceholder from './QueryPlaceholder.js';
import ScrollScreen from './ScrollScreen.js';

/** The whole screen of a `query` that has no data yet. */
export default function PlaceholderScreen({ query, children, ...screenProps }) {
  return (
    <ScrollScreen {...screenProps}>
      {children}
      <QueryPlaceholder query={query} />
    </ScrollScreen>
  );
}
