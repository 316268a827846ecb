import {useAdminList, useDeleteMutation, useSaveMutation} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['QuestionResponse']} Question */

/** The first page holds every question, since an organization has at most 40. */
export function useQuestions() {
  return useAdminList('/questions');
}

export function useSaveQuestion() {
  return useSaveMutation('/questions', 'question_id');
}

export function useDeleteQuestion() {
  return useDeleteMutation('/questions', 'question_id');
}
