import { type KeyboardEvent, type PointerEvent, useRef } from "react";
import { View } from "react-native";

import type { ScrubAreaProps } from "./scrub-area";

export { Fragment as ScrubRoot } from "react";

/** Browsers tell a drag from a scroll by themselves, which keeps gesture-handler out of the bundle. */
export function ScrubArea(props: ScrubAreaProps) {
  const { label, value, max, onChange, valueAt, stepFrom, describe, style } = props;
  const press = useRef<{ x: number; y: number; rest: number }>(null);
  const current = value ?? 0;
  const valueUnder = (event: PointerEvent) =>
    valueAt(event.clientX - event.currentTarget.getBoundingClientRect().left);

  function grab(event: PointerEvent) {
    if (event.button !== 0 || !event.isPrimary) return;
    const pressed = valueUnder(event);
    // A finger may be about to scroll.
    const rest = window.setTimeout(
      () => onChange(pressed),
      event.pointerType === "mouse" ? 0 : 200,
    );
    press.current = { x: event.clientX, y: event.clientY, rest };
    event.currentTarget.setPointerCapture(event.pointerId);
  }

  function follow(event: PointerEvent) {
    if (!press.current || !event.isPrimary) return;
    const { x, y, rest } = press.current;
    const sideways = Math.abs(event.clientX - x) > Math.max(6, Math.abs(event.clientY - y));
    if (value === null && !sideways) return;
    window.clearTimeout(rest);
    onChange(valueUnder(event));
  }

  function release() {
    window.clearTimeout(press.current?.rest);
    press.current = null;
    onChange(null);
  }

  function step(event: KeyboardEvent) {
    const [back, on] = [stepFrom(current, -1), stepFrom(current, 1)];
    const arrows = { ArrowLeft: back, ArrowDown: back, ArrowRight: on, ArrowUp: on };
    const next = { ...arrows, Home: 0, End: max, Escape: null }[event.key];
    if (next === undefined) return;
    event.preventDefault();
    onChange(next);
  }

  return (
    <View style={style}>
      <div
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={current}
        aria-valuetext={describe(current)}
        onPointerDown={grab}
        onPointerMove={follow}
        onPointerUp={release}
        onPointerCancel={release}
        onKeyDown={step}
        onBlur={release}
        style={{
          flex: 1,
          cursor: "ew-resize",
          touchAction: "pan-y pinch-zoom",
          userSelect: "none",
          WebkitUserSelect: "none",
        }}
      />
    </View>
  );
}
