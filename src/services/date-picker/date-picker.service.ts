export interface DayPickerProps {
  /** YYYY-MM-DD, in and out. */
  day: string;
  onPick(day: string): void;
  onCancel(): void;
}
