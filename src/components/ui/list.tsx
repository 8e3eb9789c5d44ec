import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type Ref } from 'react';
import { FrozenBehind } from './frozen-behind';

/** How far beyond the screen rows are drawn. This is FlashList's figure on a phone; in a browser it would be double. */
const DRAW_DISTANCE = 250;
const STAY_AT_OFFSET = { disabled: true };

const idOf = ({ id }: { id: string }): string => id;

type Props<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T>> };

/** A long list, of which only the rows near the screen are drawn. */
export function List<T extends { id: string }>(props: Props<T>): ReactElement {
  // The first frame holds only the rows in view.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    // A hidden list would find every row 0 px high, and draw them all.
    <FrozenBehind>
      <FlashList
        keyExtractor={idOf}
        drawDistance={drawDistance}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        {...props}
      />
    </FrozenBehind>
  );
}
