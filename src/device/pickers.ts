import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import type {Unsubscribe} from './subscription';

export const PICKED_DIRECTORY = 'picked';

/** A temporary copy at a `FileDevice` path. The caller moves or removes it. */
export interface PickedFile {
  path: string;
  name: string;
  sizeBytes: number;
}

/** Pickers resolve to undefined when the rider cancels. */
export interface PickerDevice {
  pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | undefined>;
  pickFile(): Promise<PickedFile | undefined>;
  /** Delivers files from "open with", including the one that launched the app. */
  subscribeToOpenedFiles(listener: (file: PickedFile) => void): Unsubscribe;
}

/** The picker opens when mounted; the parent unmounts it in either callback. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimum?: CalendarDate;
  maximum?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}
