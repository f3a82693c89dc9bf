/** One choice of a `SegmentedControl`, `ChipGroup` or `Select`. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}
