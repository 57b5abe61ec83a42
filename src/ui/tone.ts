/** `covered` is for running cover and nothing else. */
export type Tone = 'neutral' | 'waiting' | 'problem' | 'covered';
