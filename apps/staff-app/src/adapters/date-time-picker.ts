/** The picker is open for as long as it is rendered. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `yyyy-MM-dd` or `HH:mm`, according to `mode`. No time zone applies to it. */
  initialValue: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
