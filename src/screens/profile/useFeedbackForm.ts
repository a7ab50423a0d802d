import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { displayToast } from '../../components/toast';
import { createRandomId } from '../../domain/recordIds';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveAction } from '../../hooks/useSaveAction';
import { FEEDBACK_MAX_LENGTH } from '../../redux/feedback/feedbackRules';
import {
  selectFeedbackById,
  selectRefusedFeedback,
} from '../../redux/feedback/feedbackSlice';
import {
  deliverFeedback,
  queueFeedback,
  removeFeedback,
} from '../../redux/feedback/feedbackThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { usePictureDraft } from './usePictureDraft';

/** Starts with the oldest refused feedback, if there is one, so it can be corrected. */
export function useFeedbackForm() {
  const { t } = useTranslation('feedback');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const refusedFeedback = useAppSelector(selectRefusedFeedback);
  const [id] = useState(() => refusedFeedback?.id ?? createRandomId());
  const stored = useAppSelector(state => selectFeedbackById(state, id));
  const pictureDraft = usePictureDraft(stored?.picture ?? null);
  const { picture } = pictureDraft;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        text: z
          .string()
          .trim()
          .min(1, t('textRequired'))
          .max(
            FEEDBACK_MAX_LENGTH,
            t('textTooLong', { maxLength: FEEDBACK_MAX_LENGTH }),
          ),
      }),
    ),
    defaultValues: { text: stored?.text ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const { discardSheet, allowRemoval } = useDiscardGuard(
    field.value.trim() !== (stored?.text ?? '') ||
      picture?.uri !== stored?.picture?.uri,
  );

  function closeScreen() {
    allowRemoval();
    // The user may have left during the upload.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const { save: sendText, isSaving: isSending } = useSaveAction(
    async (text: string) => {
      Keyboard.dismiss();
      await dispatch(queueFeedback({ id, text, picture }));
      pictureDraft.releaseOwnership();
      const outcome = await dispatch(deliverFeedback(id));
      if (outcome !== 'refused') {
        displayToast({
          kind: outcome === 'sent' ? 'success' : 'info',
          message: t(outcome),
        });
        closeScreen();
      }
    },
  );

  async function deleteStoredFeedback() {
    if (stored) {
      await dispatch(removeFeedback(stored));
      closeScreen();
    }
  }

  return {
    deleteStoredFeedback,
    discardSheet,
    isSending,
    pictureDraft,
    refusalCode: stored?.refusalCode,
    submitForm: handleSubmit(({ text }) => sendText(text)),
    textError: fieldState.error?.message,
    textField: field,
  };
}
