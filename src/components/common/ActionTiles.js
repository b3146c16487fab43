import { ActionButton } from './ActionButton';
import { FlexibleRow } from './FlexibleRow';

const MIN_TILE_WIDTH = 76;

/** A row of equally important buttons. `actions` are ActionButton props. */
export function ActionTiles({ actions }) {
  return (
    <FlexibleRow minItemWidth={MIN_TILE_WIDTH}>
      {actions.map((action) => (
        <ActionButton key={action.label} mode="tonal" isStacked {...action} />
      ))}
    </FlexibleRow>
  );
}
