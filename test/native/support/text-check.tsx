import { screen } from "@testing-library/react-native";
import { Profiler, type ReactNode } from "react";

type Drawn = string | { type: string; children: Drawn[] | null };

function checkText(node: Drawn, parent = "the root") {
  if (typeof node !== "string") node.children?.forEach((child) => checkText(child, node.type));
  else if (parent !== "Text") console.error(`Bare text "${node}" in ${parent}`);
}

function checkScreen() {
  // `screen` is set only once the first render has returned.
  if (screen.isDetached) return;
  for (const root of [screen.toJSON() ?? []].flat()) checkText(root);
}

/** A phone refuses text outside `<Text>`. The test renderer doesn't, so every frame is checked. */
export function TextCheck({ children }: { children: ReactNode }) {
  return (
    <Profiler id="app" onRender={checkScreen}>
      {children}
    </Profiler>
  );
}
