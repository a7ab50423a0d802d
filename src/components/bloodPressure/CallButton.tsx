import { useTranslation } from 'react-i18next';
import { EMERGENCY_NUMBER, ON_CALL_DOCTOR_NUMBER } from '../../domain/contacts';
import { ActionButton } from '../ActionButton';
import { useDialer } from './useDialer';

const CONTACTS = {
  emergency: {
    number: EMERGENCY_NUMBER,
    labelKey: 'emergency.callEmergency',
    icon: 'phone',
    variant: 'danger',
  },
  doctor: {
    number: ON_CALL_DOCTOR_NUMBER,
    labelKey: 'emergency.callDoctor',
    icon: 'doctor',
    variant: 'primary',
  },
} as const;

export function CallButton({ contact }: { contact: keyof typeof CONTACTS }) {
  const { t } = useTranslation('bloodPressure');
  const dialNumber = useDialer();
  const { number, labelKey, icon, variant } = CONTACTS[contact];
  return (
    <ActionButton
      label={t(labelKey, { number })}
      icon={icon}
      variant={variant}
      onPress={() => dialNumber(number)}
    />
  );
}
