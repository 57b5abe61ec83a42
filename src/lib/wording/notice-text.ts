/** The words of a notice, which is a banner in the app. Screens only draw it. */
export interface NoticeText<Kind extends string = string> {
  kind: Kind;
  tone: 'neutral' | 'waiting' | 'problem';
  title: string;
  body?: string;
  /** The session that it is about, and that its buttons act on. */
  sessionId?: string;
}
