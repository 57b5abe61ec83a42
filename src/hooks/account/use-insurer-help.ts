import { useEffect, useState } from 'react';
import type { Api } from '../../lib/api/api';
import type { InsurerHelp } from '../../lib/contract/insurer';
import { serverUrl } from '../../lib/platform/server-url';
import { helpNote } from '../../lib/platform/sign-in-notes';
import { useCoverState } from '../cover/use-cover';
import { usePublicAnswer } from '../requests/use-public-answer';

/** The server's copy, since a phone's browser cannot open a file inside the app. */
export const LICENCES_URL = `${serverUrl}/licences.txt`;

async function fetchAndKeep(api: Api): Promise<InsurerHelp> {
  const help = await api.help();
  void helpNote.write(help);
  return help;
}

/**
 * What Help shows, with no need of a sign-in: what the phone has kept, until the server answers.
 * 'unanswered' when there is neither, and null until that is known.
 */
export function useInsurerHelp(): InsurerHelp | 'unanswered' | null {
  const onHome = useCoverState(({ home }) => home?.insurer);
  const [kept, setKept] = useState<InsurerHelp | null>();
  const answer = usePublicAnswer(fetchAndKeep);
  useEffect(() => void helpNote.read().then(setKept), [answer]);

  if (answer && answer !== 'unanswered') return answer;
  return onHome ?? kept ?? (kept === null ? answer : null);
}
