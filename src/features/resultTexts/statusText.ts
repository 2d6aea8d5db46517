/** A state of a result, in the words that its screen and its exports share. */
export interface StatusText {
  /** Short enough for a chip or a table cell. No full stop. */
  title: string;
  /** The reason or the consequence, in full sentences. */
  message: string;
}

export const NO_DATA_TEXT: StatusText = {
  title: 'No data for this year',
  message: 'No noon report counts in this year.',
};
