import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { CoachAvatar } from '../../components/CoachAvatar';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';

type CoachHeaderProps = Pick<
  ComponentProps<typeof ScreenHeader>,
  'subtitle' | 'navigationIcon' | 'trailing'
>;

export function CoachHeader(props: CoachHeaderProps) {
  const { t } = useTranslation('coach');
  const isNarrow = useIsNarrowLayout();
  return (
    <ScreenHeader
      title={t('title')}
      leading={!isNarrow && <CoachAvatar size={44} />}
      hasDivider
      {...props}
    />
  );
}
