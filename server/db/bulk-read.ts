import pLimit from 'p-limit';

/**
 * Reads one batch of a statement, an export or a CSV. Only two run at once in this process, so
 * however many downloads there are, an off finds a free connection and waits for little else.
 */
export const bulkRead = pLimit(2);
