import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/** Asks `{ title, message, action, isDestructive }` in a dialog, and resolves with whether they agreed. */
export function confirm(question) {
    useQuestion.getState().question?.answer(false);
    return new Promise((resolve) => {
        function answer(agreed) {
            useQuestion.setState({ question: null });
            resolve(agreed);
        }
        useQuestion.setState({ question: { ...question, answer } });
    });
}
