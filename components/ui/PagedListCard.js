import { useState } from "react";

import Button from "./Button";
import ListCard from "./ListCard";

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 50;

/** A long list inside a scrolling screen, where it cannot be virtualized. `renderRow` sets keys. */
export default function PagedListCard({ rows, renderRow }) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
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
