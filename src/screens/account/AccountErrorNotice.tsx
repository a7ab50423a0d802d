import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/action';
import { Notice } from '../../components/Notice';
import type { AccountErrorCode } from './useAccountRequest';

interface AccountErrorNoticeProps {
  errorCode: AccountErrorCode;
  action?: Action;
}

export function AccountErrorNotice({
  errorCode,
  action,
}: AccountErrorNoticeProps) {
  const { t } = useTranslation('account');
  return (
    <Notice kind="error" message={t(`errors.${errorCode}`)} action={action} />
  );
}
