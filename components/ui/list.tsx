import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native-css/components";

import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { useRefreshControl, type RefreshHandler } from "@/hooks/use-refresh-control";
import { messages } from "@/lib/i18n";

interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "getItemType" | "extraData"
> {
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown while `data` has no items: usually a QueryState. */
  empty?: ReactElement;
  onRefresh?: RefreshHandler;
  /** An infinite query, whose next page loads near the end of the list. */
  pagination?: Pagination;
}

function ItemGap(): ReactElement {
  return <View className="h-3" />;
}

/** A virtualized list of cards that fills a TabScreen or a Page with `isScrollable={false}`. */
export function List<Item>({
  header,
  footer,
  empty,
  onRefresh,
  pagination,
  ...props
}: Readonly<ListProps<Item>>): ReactElement {
  const colors = useColors();
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage(): void {
    if (pagination?.hasNextPage && !pagination.isFetching) pagination.fetchNextPage();
  }

  return (
    <FlashList
      {...props}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 2 * GUTTER }}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        pagination?.isFetchingNextPage ? (
          <View className="pt-4">
            <ActivityIndicator
              accessible
              accessibilityLabel={messages.common.loading}
              color={colors.secondary}
            />
          </View>
        ) : footer ? (
          <View className="gap-3 pt-3">{footer}</View>
        ) : null
      }
    />
  );
}
