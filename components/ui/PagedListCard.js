import { useState } from "react";

import Button from "./Button";
import ListCard from "./ListCard";

const PAGE_SIZE = 20;

/** A long list inside a scrolling screen, where it cannot be virtualized. `renderRow` sets keys. */
export default function PagedListCard({ rows, renderRow }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = rows.length - visibleCount;
  return (
    <ListCard>
      {rows.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          title={`Show more (${hiddenCount} left)`}
          onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
