/** The letters about whether a trip is covered. Those about its money are billing's. */
export type CoverLetterKind =
  | 'started'
  | 'may_be_on'
  | 'voided'
  | 'second_day'
  | 'third_day'
  | 'auto_off_warning'
  | 'ran_out'
  | 'ended_by_insurer'
  | 'end_corrected';
