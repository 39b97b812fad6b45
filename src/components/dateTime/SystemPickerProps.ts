export interface SystemPickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  maximumDate?: Date;
  /** `pickedValue` is null if the athlete cancelled. */
  onClose: (pickedValue: Date | null) => void;
}
