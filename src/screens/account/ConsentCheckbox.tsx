import { useNavigation } from '@react-navigation/native';
import { useController, type Control } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { Typography } from '../../components/Typography';
import type { RegisterValues } from './accountSchemas';

interface ConsentCheckboxProps {
  control: Control<RegisterValues>;
  name: 'hasAcceptedTerms' | 'hasGivenConsent';
  documentName: 'terms' | 'privacy';
}

export function ConsentCheckbox({
  control,
  name,
  documentName,
}: ConsentCheckboxProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name });

  return (
    <Checkbox
      label={t(`register.${documentName}Label`)}
      checked={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    >
      <Trans
        t={t}
        i18nKey={`register.${documentName}`}
        components={{
          document: (
            <Typography
              role="link"
              style={styles.link}
              onPress={() =>
                navigation.navigate('LegalText', { document: documentName })
              }
            />
          ),
        }}
      />
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
