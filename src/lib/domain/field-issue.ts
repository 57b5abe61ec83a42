/** Why one input is refused, worded for the person who typed it. */
export interface FieldIssue {
  field: string;
  message: string;
}
