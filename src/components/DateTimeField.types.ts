export interface DateTimeFieldProps {
  label: string;
  /** An instant. It is empty while a browser's field is half typed. */
  value: string;
  onChange: (instant: string) => void;
  /** `date` hides the time of day and leaves it as it is. */
  mode?: 'datetime' | 'date';
  error?: string;
}
