import { api } from '../client';
import { useAction, useWholeList } from '../queries';

const RULES = 'availability-rules';
const BLOCKS = 'availability-blocks';

export const useRules = () => useWholeList(`/${RULES}`);

export const useRuleAddition = () => useAction(rule => api.post(`/${RULES}`, rule), [RULES]);

export const useRuleRemoval = () => useAction(id => api.post(`/${RULES}/${id}/remove`), [RULES]);

/** Those that end after `from`, soonest first. */
export const useBlocksFrom = from => useWholeList(`/${BLOCKS}`, { from: from.toISOString() });

export const useBlockAddition = () => useAction(block => api.post(`/${BLOCKS}`, block), [BLOCKS]);

export const useBlockRemoval = () => useAction(id => api.post(`/${BLOCKS}/${id}/remove`), [BLOCKS]);
