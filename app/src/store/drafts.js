import { createPrivateStore } from './private-stores';

/** Unsent work by name, such as `note.<session id>`. */
export const useDrafts = createPrivateStore('drafts', {});

export const readDraft = name => useDrafts.getState()[name];

export const keepDraft = (name, draft) => useDrafts.setState({ [name]: draft });

export function dropDraft(name) {
  useDrafts.setState(
    drafts => Object.fromEntries(Object.entries(drafts).filter(([other]) => other !== name)),
    true,
  );
  return useDrafts.flush();
}
