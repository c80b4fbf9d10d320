import { create } from 'zustand';

export const useOverlays = create(() => ({ toast: null, question: null }));

export const toast = (text, tone = 'success') => useOverlays.setState({ toast: { text, tone } });

export const declineQuestion = () => useOverlays.getState().question?.answer(false);

/** Asks in a bottom sheet, given `{title, body, confirm, decline?, danger?}`. Gives true or false. */
export const ask = question =>
  new Promise(resolve => {
    declineQuestion();
    function answer(confirmed) {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    }
    useOverlays.setState({ question: { ...question, answer } });
  });
