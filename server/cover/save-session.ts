import { preparedUpdate } from '../db/prepared';
import { sessions } from '../db/schema/sessions';

/** Changes a session under its rider's lock. */
export const saveSession = preparedUpdate(sessions, sessions.id);
