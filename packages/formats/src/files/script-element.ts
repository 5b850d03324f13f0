/** One paragraph of a screenplay, whatever its file's format. */
export interface ScriptElement {
  type: 'heading' | 'action' | 'character' | 'dialogue' | 'synopsis';
  text: string;
  /** No style or indent shows its type. */
  isGuessed?: boolean;
  /** A heading's scene number and length, where the file has them. */
  number?: string;
  pages?: string;
}
