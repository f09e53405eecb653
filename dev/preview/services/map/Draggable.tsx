import { type CSSProperties, type PointerEvent, type ReactNode, useRef } from "react";

const MAX_TAP_DISTANCE_PIXELS = 4;

export interface Point {
  x: number;
  y: number;
}

interface DraggableProps {
  style: CSSProperties;
  children: ReactNode;
  /** Receives the distance from the start of the drag, and (0, 0) on release. */
  onDrag: (offset: Point) => void;
  onDrop: (offset: Point) => void;
  /** Receives the distance from the element's centre. */
  onTap?: (offset: Point) => void;
}

export function Draggable({ style, children, onDrag, onDrop, onTap }: DraggableProps): ReactNode {
  const startRef = useRef<Point>({ x: 0, y: 0 });

  function getOffset(event: PointerEvent, origin: Point): Point {
    return { x: event.clientX - origin.x, y: event.clientY - origin.y };
  }

  function handlePointerDown(event: PointerEvent): void {
    startRef.current = { x: event.clientX, y: event.clientY };
    event.currentTarget.setPointerCapture(event.pointerId);
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    onDrag(getOffset(event, startRef.current));
  }

  function handlePointerUp(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    onDrag({ x: 0, y: 0 });
    const offset = getOffset(event, startRef.current);
    if (Math.hypot(offset.x, offset.y) > MAX_TAP_DISTANCE_PIXELS) return onDrop(offset);
    const { x, y, width, height } = event.currentTarget.getBoundingClientRect();
    onTap?.(getOffset(event, { x: x + width / 2, y: y + height / 2 }));
  }

  return (
    <div
      style={{ position: "absolute", cursor: "grab", touchAction: "none", ...style }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
    >
      {children}
    </div>
  );
}
