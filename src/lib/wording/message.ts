/** Something that the app asserts about cover or money. Screens only draw it. */
export interface Statement<Kind extends string = string> {
  kind: Kind;
  tone: 'neutral' | 'waiting' | 'problem';
  title: string;
  body?: string;
  /** The session that it is about, and that its buttons act on. */
  sessionId?: string;
}
