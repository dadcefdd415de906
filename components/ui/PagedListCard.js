import { useState } from "react";

import Button from "./Button";
import ListCard from "./ListCard";

const PAGE_SIZE = 50;

/** A long list inside a scrolling screen, where it cannot be virtualized. `renderRow` sets keys. */
export default function PagedListCard({ rows, renderRow, firstPageSize = 20 }) {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  const hiddenCount = rows.length - visibleCount;
  return (
    <ListCard>
      {rows.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          title={`Show more (${hiddenCount} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
