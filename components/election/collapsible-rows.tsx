import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row";
import { messages } from "@/lib/i18n";

interface CollapsibleRowsProps<Item> {
  title?: string;
  items: readonly Item[];
  collapsedCount: number;
  renderRow: (item: Item) => ReactElement;
}

/** A RowGroup that shows its first `collapsedCount` rows until the user asks for all of them. */
export function CollapsibleRows<Item>({
  title,
  items,
  collapsedCount,
  renderRow,
}: Readonly<CollapsibleRowsProps<Item>>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes a row itself, so hiding a single row would save nothing.
  const isCollapsed = !isExpanded && items.length > collapsedCount + 1;

  return (
    <RowGroup title={title}>
      {(isCollapsed ? items.slice(0, collapsedCount) : items).map(renderRow)}
      {isCollapsed && (
        <Button
          variant="plain"
          label={messages.election.showAll(items.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
