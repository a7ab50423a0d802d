import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import { useFormatter } from '../../hooks/useFormatter';
import { FEEDBACK_MAX_LENGTH } from '../../redux/feedback/feedbackRules';
import { FormIntroduction } from '../account/FormIntroduction';
import { PictureField } from './PictureField';
import { useFeedbackForm } from './useFeedbackForm';

export function FeedbackScreen() {
  const { t } = useTranslation(['feedback', 'common']);
  const { formatNumber } = useFormatter();
  const form = useFeedbackForm();
  const { isSending, refusalCode, textField } = form;
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    if (refusalCode) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [refusalCode]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('title')} />}
      footer={
        <ActionButton
          icon="send-outline"
          label={t('submit')}
          loading={isSending}
          onPress={form.submitForm}
        />
      }
    >
      {refusalCode ? (
        <Notice
          kind="error"
          title={t('refused')}
          message={t(`errors.${refusalCode}`)}
        />
      ) : (
        <FormIntroduction headline={t('headline')} message={t('intro')} />
      )}
      <TextField
        multiline
        ref={textField.ref}
        label={t('textLabel')}
        hint={t('characterCount', {
          length: formatNumber(textField.value.length),
          maxLength: formatNumber(FEEDBACK_MAX_LENGTH),
        })}
        error={form.textError}
        value={textField.value}
        readOnly={isSending}
        style={styles.text}
        onBlur={textField.onBlur}
        onChangeText={textField.onChange}
      />
      <PictureField draft={form.pictureDraft} disabled={isSending} />
      <Typography variant="caption" color="textMuted">
        {t('note', { emergencyNumber: EMERGENCY_NUMBER })}
      </Typography>
      {refusalCode && (
        <ActionButton
          variant="text"
          label={t('delete')}
          onPress={() => setIsDeleteSheetVisible(true)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isDeleteSheetVisible}
        title={t('deleteQuestion')}
        confirmLabel={t('common:delete')}
        onConfirm={() => {
          setIsDeleteSheetVisible(false);
          form.deleteStoredFeedback();
        }}
        onCancel={() => setIsDeleteSheetVisible(false)}
      />
      {form.discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 144 } });
