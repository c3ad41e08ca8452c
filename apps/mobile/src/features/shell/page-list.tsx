import { useState } from "react";
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
} from "react-native";

import { useAppDispatch } from "@/store/hooks";
import { refresh } from "@/store/sync";
import { SPACE } from "@/ui/tokens";

import { useBottomInset } from "./bottom-inset";

/** The page's margins, and a refresh on a pull. */
function useScrolling({ contentContainerStyle }: ScrollViewProps): ScrollViewProps {
  const dispatch = useAppDispatch();
  const bottom = useBottomInset();
  const [pulled, setPulled] = useState(false);
  const onRefresh = () => {
    setPulled(true);
    void dispatch(refresh()).then(() => setPulled(false));
  };
  return {
    keyboardShouldPersistTaps: "handled",
    refreshControl: <RefreshControl refreshing={pulled} onRefresh={onRefresh} />,
    contentContainerStyle: [
      { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: bottom + SPACE.xl },
      contentContainerStyle,
    ],
  };
}

/** For anything that grows with the plan: it draws only the rows near the screen. */
export function PageList<Item>(props: FlatListProps<Item>) {
  return <FlatList windowSize={5} {...props} {...useScrolling(props)} />;
}

export function PageScroll(props: ScrollViewProps) {
  return <ScrollView {...props} {...useScrolling(props)} />;
}
