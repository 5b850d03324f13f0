/** A surface to sign on, which fills its parent. Mount it afresh to clear it. */
export interface InkPadProps {
  label: string;
  /** What was drawn before an interruption, as a PNG data URI. It is read once. */
  startsWith?: string;
  /** A finger is down, so whatever scrolls around the pad must hold still. */
  onDrawing(drawing: boolean): void;
  onChange(png: string): void;
}
