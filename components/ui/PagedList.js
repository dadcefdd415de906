import { useState } from "react";

import Button from "./Button";
import ListCard from "./ListCard";

const PAGE_SIZE = 50;

/**
 * A long read-only list inside a scrolling parent, where it cannot be virtualized. `renderRow` sets
 * keys. The rows and the "Show more" button are the children of `Container`, which takes `style`.
 */
export default function PagedList({
  rows,
  renderRow,
  firstPageSize = 20,
  Container = ListCard,
  style,
}) {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  const hiddenCount = rows.length - visibleCount;
  return (
    <Container style={style}>
      {rows.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          title={`Show more (${hiddenCount} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Container>
  );
}
