import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import {
  updateProfile,
  type ProfileChanges,
} from '../../redux/profile/profileThunks';

export function useProfileUpdate() {
  const dispatch = useAppDispatch();
  const { save, isSaving } = useSaveAction((changes: ProfileChanges) =>
    dispatch(updateProfile(changes)),
  );
  return { saveChanges: save, isSaving };
}
