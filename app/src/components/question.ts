export interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete video". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}
