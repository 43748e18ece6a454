/** UTF-16 offsets into a displayed string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}
